/** A picked file as FormData takes it. React Native reads the file itself as it sends. */
export const toFilePart = async ({ uri, mimeType }) => ({
  uri,
  type: mimeType,
  name: uri.split("/").pop(),
});
