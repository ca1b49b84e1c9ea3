const path = require("node:path");

const source = (folder) => path.join(__dirname, "src", folder);

module.exports = {
  presets: [["babel-preset-expo", { jsxImportSource: "nativewind" }], "nativewind/babel"],
  plugins: [
    [
      "module-resolver",
      {
        alias: {
          "@app": source("app"),
          "@features": source("features"),
          "@shared": source("shared"),
        },
      },
    ],
  ],
};
