export { default as EntityScreen } from "./screens/Entity/EntityScreen";
export { useAddEntity } from "./services/useAddEntity";
export { useEntitySearchQuery } from "./services/useEntitySearchQuery";
