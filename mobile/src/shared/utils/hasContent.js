/** Whether a query has something to show. Cached data outlives a failure, but not the server's refusal. */
export const hasContent = (query) =>
  query.data !== undefined && !query.isPlaceholderData && !query.error?.isRefusal;
