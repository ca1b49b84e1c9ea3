import { http } from "@shared/libs/http";

export const sendSettings = (changes) => http.patch("/me/settings", changes);
