export const accountKeys = {
  me: (userId) => ["account", "me", userId],
  username: (username) => ["account", "username", username],
};
