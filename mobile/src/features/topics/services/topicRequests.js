import { http } from "@shared/libs/http";

export const fetchTopics = (forumId, { signal, ...params }) =>
  http.get(`/forums/${forumId}/topics`, { params, signal });

export const fetchTopic = (id, signal) => http.get(`/topics/${id}`, { signal });

/** `place` is `{ page }` or `{ post }`. */
export const fetchPosts = (topicId, place, signal) =>
  http.get(`/topics/${topicId}/posts`, { params: place, signal });

export const sendTopic = (forumId, input, sendKey) =>
  http.post(`/forums/${forumId}/topics`, input, { sendKey });

export const sendReply = (topicId, input, sendKey) =>
  http.post(`/topics/${topicId}/posts`, input, { sendKey });

export const sendVote = (pollId, optionIds) => http.post(`/polls/${pollId}/votes`, { optionIds });

export const sendLiked = (postId, isOn) => http.turn(`/posts/${postId}/like`, isOn);

export const sendHidden = (postId, isOn, reason) =>
  http.turn(`/posts/${postId}/hidden`, isOn, { reason });

/** `flag` is "locked" or "pinned". */
export const sendTopicFlag = (topicId, flag, isOn) => http.turn(`/topics/${topicId}/${flag}`, isOn);
