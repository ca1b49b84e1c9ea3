export { default as AddEntityScreen } from "./screens/AddEntity/AddEntityScreen";
export { default as WriteArticleScreen } from "./screens/WriteArticle/WriteArticleScreen";
