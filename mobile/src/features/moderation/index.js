export { default as MemberRecordScreen } from "./screens/MemberRecord/MemberRecordScreen";
export { default as QueueScreen } from "./screens/Queue/QueueScreen";
export { default as ReviewScreen } from "./screens/Review/ReviewScreen";
export { default as SuspendScreen } from "./screens/Suspend/SuspendScreen";
export {
  hidingAction,
  moveTopic,
  recordAction,
  reviewAction,
  topicActions,
} from "./services/moderatorActions";
