export { default as TopicCard } from "./components/TopicCard";
export { default as TopicRow } from "./components/TopicRow";
export { default as NewTopicScreen } from "./screens/NewTopic/NewTopicScreen";
export { default as ReplyScreen } from "./screens/Reply/ReplyScreen";
export { default as TopicScreen } from "./screens/Topic/TopicScreen";
export { useTopicsQuery } from "./services/useTopicsQuery";
