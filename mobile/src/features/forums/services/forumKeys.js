import { FED_BY_FOLLOWS } from "@features/follows";

export const forumKeys = {
  directories: ["forums", "directory"],
  directory: (filters) => [...forumKeys.directories, filters],
  followed: [...FED_BY_FOLLOWS, "forums"],
  forum: (id) => ["forums", "forum", id],
};
