import { http } from "@shared/libs/http";

export const fetchForums = ({ signal, ...params }) => http.get("/forums", { params, signal });

export const fetchForum = (id, signal) => http.get(`/forums/${id}`, { signal });

export const fetchFollowedForums = ({ signal, ...params }) =>
  http.get("/me/forums", { params, signal });
