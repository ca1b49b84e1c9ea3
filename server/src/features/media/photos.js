import sharp from "sharp";
import { LIMITS, PICTURE_SIZES } from "#contract";
import { invalid, Refusal } from "#platform/errors.js";
import { fileOf } from "./files.js";

// Each picture is read once, so libvips's cache would only hold memory and open files.
sharp.cache(false);

const unreadable = () =>
  invalid("That picture is damaged, so we can't read it. Try another.", "file");

/** Writes `image` (a sharp pipeline) in every size. sharp leaves out all metadata, location included. */
export async function writeSizes(image, folder) {
  const { data, info } = await image
    .resize(PICTURE_SIZES.full, PICTURE_SIZES.full, { fit: "inside", withoutEnlargement: true })
    .toColourspace("srgb")
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(() => {
      throw unreadable();
    });

  await Promise.all(
    Object.entries(PICTURE_SIZES).map(([size, side]) =>
      sharp(data, { raw: { width: info.width, height: info.height, channels: info.channels } })
        .resize(side, side, { fit: "inside", withoutEnlargement: true })
        .webp({ quality: 78, effort: 2 })
        .toFile(fileOf(folder, size)),
    ),
  );
  return { width: info.width, height: info.height };
}

export async function preparePhoto(source, folder) {
  const image = sharp(source, { autoOrient: true, limitInputPixels: false, failOn: "error" });
  const { width, height } = await image.metadata().catch(() => {
    throw unreadable();
  });
  if (width * height > LIMITS.photoPixels.max) {
    throw new Refusal(
      "too_large",
      `A picture can have at most ${LIMITS.photoPixels.max / 1e6} megapixels.`,
    );
  }
  return writeSizes(image, folder);
}
