export const forumKeys = {
  directories: ["forums", "directory"],
  directory: (filters) => [...forumKeys.directories, filters],
  forum: (id) => ["forums", "forum", id],
};
