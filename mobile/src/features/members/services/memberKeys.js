export const memberKeys = {
  member: (id) => ["members", "member", id],
};
