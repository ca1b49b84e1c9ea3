/** Every size limit, shared by the app's forms and the server. Text counts visible code points. */
export const LIMITS = {
  email: { max: 254 },
  password: { min: 8, max: 200 },
  username: { min: 3, max: 20 },
  entityName: { min: 1, max: 200 },
  entityAliases: { max: 30 },
  articleTitle: { min: 5, max: 200 },
  articleBody: { min: 1, max: 60_000 },
  articleTags: { max: 20 },
  topicTitle: { min: 5, max: 150 },
  postBody: { min: 1, max: 20_000 },
  pollOptions: { min: 2, max: 10 },
  pollLabel: { min: 1, max: 100 },
  moderationReason: { min: 1, max: 500 },
  searchText: { max: 200 },
  richTextNesting: { max: 40 },
  richTextTags: { max: 20_000 },
  richTextMedia: { max: 30 },
  jsonBytes: { max: 1024 * 1024 },
  photoBytes: { max: 15 * 1024 * 1024 },
  photoPixels: { max: 120_000_000 },
  videoBytes: { max: 200 * 1024 * 1024 },
};

export const POSTS_PER_PAGE = 30;
export const LIST_PAGE_SIZE = 20;

/** The longest side, in pixels, of each size in which a picture is served. */
export const PICTURE_SIZES = { thumb: 320, card: 800, full: 1600 };

/** The page of a thread, from 1, that holds the post at `position`. */
export const pageOfPosition = (position) => Math.max(1, Math.ceil(position / POSTS_PER_PAGE));
