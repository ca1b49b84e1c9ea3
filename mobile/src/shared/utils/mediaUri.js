import { mediaVariant } from "@charcha/contract";
import { SERVER_ORIGIN } from "@shared/libs/serverOrigin";

/** The full address of an upload in one of its sizes, or as "video". */
export const mediaUri = (url, variant) => `${SERVER_ORIGIN}${mediaVariant(url, variant)}`;
