export { default as FollowButton } from "./components/FollowButton";
export { FED_BY_FOLLOWS } from "./services/followKeys";
export { useFollow } from "./services/useFollow";
