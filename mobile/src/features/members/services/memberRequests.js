import { http } from "@shared/libs/http";

export const fetchMember = (id, signal) => http.get(`/members/${id}`, { signal });
