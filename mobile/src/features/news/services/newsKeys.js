export const newsKeys = {
  lists: ["news", "list"],
  list: (filters) => [...newsKeys.lists, filters],
  article: (id) => ["news", "article", id],
};
