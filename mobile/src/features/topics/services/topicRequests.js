import { http } from "@shared/libs/http";

export const fetchTopics = (forumId, { signal, ...params }) =>
  http.get(`/forums/${forumId}/topics`, { params, signal });

export const fetchTopic = (id, signal) => http.get(`/topics/${id}`, { signal });

/** `place` is `{ page }`, `{ post }` or `{ resume: true }`. */
export const fetchPosts = (topicId, place, signal) =>
  http.get(`/topics/${topicId}/posts`, { params: place, signal });

export const sendTopic = (forumId, input, sendKey) =>
  http.post(`/forums/${forumId}/topics`, input, { sendKey });

export const sendReply = (topicId, input, sendKey) =>
  http.post(`/topics/${topicId}/posts`, input, { sendKey });

export const sendVote = (pollId, optionIds) => http.post(`/polls/${pollId}/votes`, { optionIds });

export const sendLiked = (postId, isOn) => http.turn(`/posts/${postId}/like`, isOn);

export const sendTopicChanges = (id, changes) => http.patch(`/topics/${id}`, changes);

export const sendPostChanges = (id, changes) => http.patch(`/posts/${id}`, changes);

export const sendPostDeletion = (id) => http.delete(`/posts/${id}`);

export const sendReadPosition = (topicId, position) =>
  http.put(`/topics/${topicId}/read`, { position });

export const sendForumRead = (forumId) => http.put(`/forums/${forumId}/read`);

export const sendWatchLevel = (topicId, level) => http.put(`/topics/${topicId}/watch`, { level });

export const fetchBusiest = (signal) =>
  http.get("/highlights", { params: { filter: "forums" }, signal });

/** `kind` is "topics" or "replies". */
export const fetchWritings = (memberId, kind, { signal, ...params }) =>
  http.get(`/members/${memberId}/${kind}`, { params, signal });

export const fetchMentions = (q, topicId, signal) =>
  http.get("/mentions", { params: { q, topicId }, signal });
