export const forumKeys = {
  directories: ["forums", "directory"],
  directory: (filters) => [...forumKeys.directories, filters],
  followed: ["forums", "followed"],
  forum: (id) => ["forums", "forum", id],
};
