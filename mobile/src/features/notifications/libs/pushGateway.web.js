import { showToast } from "@shared/libs/toast";
import { createLocalPushGateway } from "./localPushGateway";

export const pushGateway = createLocalPushGateway(({ title }, open) => showToast(title, open));
