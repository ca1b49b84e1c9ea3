import { hash } from "node:crypto";
import { gzipSync } from "node:zlib";
import { negotiate } from "@fastify/accept-negotiator";
import { LRUCache } from "lru-cache";

const MIN_BYTES_TO_COMPRESS = 1024;

// Answers are a few kilobytes, which take less to compress here than to hand to a thread.
const GZIP = { level: 3 };

// A cached answer is the same object for every guest, and is encoded once for as long as it lives.
const encodedByAnswer = new WeakMap();

// Members whose marks are alike get the same bytes. Keyed by content, an entry is never stale.
const gzippedByTag = new LRUCache({
  maxSize: 8 * 1024 * 1024,
  sizeCalculation: (bytes) => bytes.length,
});

function encode(reply, answer) {
  if (!encodedByAnswer.has(answer)) {
    const bytes = Buffer.from(reply.serialize(answer));
    encodedByAnswer.set(answer, { bytes, etag: `W/"${hash("sha256", bytes, "base64url")}"` });
  }
  return encodedByAnswer.get(answer);
}

function gzipped({ bytes, etag }) {
  // Copied, since zlib hands back a view of a far larger buffer.
  if (!gzippedByTag.has(etag)) gzippedByTag.set(etag, new Uint8Array(gzipSync(bytes, GZIP)));
  return gzippedByTag.get(etag);
}

/** Sends a JSON answer with its ETag, gzipped if the client takes that, or 304 if the client has it. */
export function sendAnswer({ method, headers }, reply, answer) {
  const encoded = encode(reply, answer);
  reply.header("etag", encoded.etag).header("vary", "accept-encoding");
  if (method === "GET" && headers["if-none-match"] === encoded.etag) return reply.code(304).send();

  reply.type("application/json; charset=utf-8");
  const isWorthIt = encoded.bytes.length >= MIN_BYTES_TO_COMPRESS;
  if (!isWorthIt || negotiate(headers["accept-encoding"], ["gzip"]) !== "gzip")
    return reply.send(encoded.bytes);
  return reply.header("content-encoding", "gzip").send(gzipped(encoded));
}
