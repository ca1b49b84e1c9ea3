import { open, rename } from "node:fs/promises";
import { createFile, MP4BoxBuffer } from "mp4box";
import sharp from "sharp";
import { invalid } from "#platform/errors.js";
import { fileOf } from "./files.js";
import { writeSizes } from "./photos.js";

const CHUNK_BYTES = 1024 * 1024;
const BOX_HEADER_BYTES = 8;
const STAND_IN_WIDTH = 800;

// Where cameras and editing programs record the place, the device and the owner.
const PRIVATE_BOXES = ["udta", "meta", "uuid"];

const unreadable = () =>
  invalid("That video is damaged, or has no picture. Upload an MP4.", "file");

/** Reads only the boxes that describe the film, and skips its frames. */
async function readStructure(file) {
  const mp4 = createFile();
  const { size } = await file.stat();
  for (let position = 0; position < size;) {
    const { buffer, bytesRead } = await file.read(
      Buffer.alloc(CHUNK_BYTES),
      0,
      CHUNK_BYTES,
      position,
    );
    const chunk = MP4BoxBuffer.fromArrayBuffer(buffer.buffer.slice(0, bytesRead), position);
    position = Math.max(mp4.appendBuffer(chunk) || 0, position + bytesRead);
  }
  const info = mp4.getInfo();
  if (!info.videoTracks?.[0]?.track_width) throw unreadable();
  return { mp4, info };
}

// Each becomes an empty box of the same size, so no offset in the file moves.
async function blankPrivateBoxes(file, mp4) {
  const boxes = [mp4, mp4.moov, ...mp4.moov.traks].flatMap((parent) => parent.boxes);
  for (const { start, size } of boxes.filter(({ type }) => PRIVATE_BOXES.includes(type))) {
    const blank = Buffer.alloc(Math.max(size, BOX_HEADER_BYTES));
    blank.writeUInt32BE(blank.length);
    blank.write("free", 4);
    await file.write(blank, 0, blank.length, start);
  }
}

function describe({ videoTracks: [track], duration, timescale }) {
  const sides = [Math.round(track.track_width), Math.round(track.track_height)];
  const isTurnedSideways = track.matrix[0] === 0;
  const [width, height] = isTurnedSideways ? sides.reverse() : sides;
  return { width, height, durationSec: Math.round(duration / timescale) || 0 };
}

// We decode no frames, so a play sign stands for the video wherever a picture is needed.
function standIn({ width, height }) {
  const tall = Math.round(STAND_IN_WIDTH * Math.min(2, Math.max(0.25, height / width)));
  return sharp(
    Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${STAND_IN_WIDTH}" height="${tall}">
      <rect width="100%" height="100%" fill="#1E1E1F"/>
      <path transform="translate(${STAND_IN_WIDTH / 2} ${tall / 2})" d="M-28-44 48 0-28 44Z" fill="#F9F9F9"/>
    </svg>`),
  );
}

export async function prepareVideo(source, folder) {
  const file = await open(source, "r+");
  let details;
  try {
    const { mp4, info } = await readStructure(file).catch(() => {
      throw unreadable();
    });
    await blankPrivateBoxes(file, mp4);
    details = describe(info);
  } finally {
    await file.close();
  }
  await writeSizes(standIn(details), folder);
  await rename(source, fileOf(folder, "video"));
  return details;
}
