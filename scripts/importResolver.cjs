// Tells ESLint where our aliases lead, which the rules on layers and cycles need to know.
const { createRequire, isBuiltin } = require("node:module");
const { dirname, join, resolve } = require("node:path");
const { existsSync } = require("node:fs");

const APP_SOURCE = join(__dirname, "../mobile/src");
const APP_ALIAS = /^@(?=(app|features|shared)(\/|$))/;
const ENDINGS = [".js", ".jsx", "/index.js", "/index.jsx", ""];

function findFile(source, importer) {
  if (!APP_ALIAS.test(source) && !source.startsWith("."))
    return createRequire(importer).resolve(source);
  const stem = resolve(
    dirname(importer),
    source.replace(APP_ALIAS, () => `${APP_SOURCE}/`),
  );
  return ENDINGS.map((ending) => resolve(stem + ending)).find(existsSync);
}

exports.interfaceVersion = 2;

exports.resolve = (source, importer) => {
  if (isBuiltin(source)) return { found: true, path: null };
  try {
    const path = findFile(source, importer);
    return { found: Boolean(path), path };
  } catch {
    return { found: false };
  }
};
