export const toFilePart = async ({ uri }) => (await fetch(uri)).blob();
