export const entityKeys = {
  searches: ["entities", "search"],
  search: (text) => [...entityKeys.searches, text],
  entity: (id) => ["entities", "entity", id],
};
