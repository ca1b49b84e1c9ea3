import { http } from "@shared/libs/http";

export const sendReport = (item, reason) =>
  http.post("/reports", { itemType: item.type, itemId: item.id, reason });

export const sendBlocked = (memberId, isOn) => http.turn(`/blocks/${memberId}`, isOn);

export const fetchBlocks = ({ signal, ...params }) => http.get("/blocks", { params, signal });
