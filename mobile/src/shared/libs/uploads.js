import { PICTURE_SIZES } from "@charcha/contract";
import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { launchImageLibraryAsync, VideoExportPreset } from "expo-image-picker";
import { toFilePart } from "./filePart";
import { http } from "./http";

const UPLOAD_TIMEOUT = 20 * 60 * 1000;

// The server keeps nothing larger, so sending more would only spend the member's data.
async function shrink({ uri, width, height }) {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > PICTURE_SIZES.full) {
    context.resize(width > height ? { width: PICTURE_SIZES.full } : { height: PICTURE_SIZES.full });
  }
  const image = await context.renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.WEBP, compress: 0.85 });
  return { uri: saved.uri, mimeType: "image/webp" };
}

/** Lets the member choose a "photo" or a "video". Resolves to null if they choose none. */
export async function pickMedia(kind) {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: [kind === "video" ? "videos" : "images"],
    // An iPhone records QuickTime; this has it hand over an MP4.
    videoExportPreset: VideoExportPreset.H264_1280x720,
  });
  return assets?.[0] ?? null;
}

export async function uploadMedia(kind, asset, { onProgress, signal }) {
  const form = new FormData();
  form.append("file", await toFilePart(kind === "video" ? asset : await shrink(asset)));
  return http.post("/media", form, {
    headers: { "content-type": "multipart/form-data" },
    timeout: UPLOAD_TIMEOUT,
    signal,
    onUploadProgress: ({ progress }) => onProgress(progress ?? 0),
  });
}
