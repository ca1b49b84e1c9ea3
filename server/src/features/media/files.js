import { open, readdir, stat } from "node:fs/promises";
import { join } from "node:path";

/** An upload's folder. The first level keeps any one folder small. */
export const folderOf = (site, id) => join(site.settings.dataDir, "media", id.slice(0, 2), id);

export const fileNameOf = (variant) => (variant === "video" ? "video.mp4" : `${variant}.webp`);

export const fileOf = (folder, variant) => join(folder, fileNameOf(variant));

/** Puts a folder's files on the disk before a row says that they exist. Returns their total size. */
export async function syncFiles(folder) {
  let bytes = 0;
  for (const name of await readdir(folder)) {
    const file = await open(join(folder, name), "r+");
    await file.sync().finally(() => file.close());
    bytes += (await stat(join(folder, name))).size;
  }
  return bytes;
}
