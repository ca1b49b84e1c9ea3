import { usePagedQuery } from "@shared/hooks/usePagedQuery";
import { safetyKeys } from "./safetyKeys";
import { fetchBlocks } from "./safetyRequests";

export const useBlocksQuery = () =>
  usePagedQuery({ queryKey: safetyKeys.blocks, fetchPage: fetchBlocks });
