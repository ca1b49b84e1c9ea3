import { http } from "@shared/libs/http";

export const fetchArticles = ({ signal, ...params }) => http.get("/articles", { params, signal });

export const fetchArticle = (id, signal) => http.get(`/articles/${id}`, { signal });

export const sendArticle = (input, sendKey) => http.post("/articles", input, { sendKey });
