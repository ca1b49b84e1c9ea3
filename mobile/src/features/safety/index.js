export { default as BlocksScreen } from "./screens/Blocks/BlocksScreen";
export { blockAction, reportAction, useIsBlocked } from "./services/safetyActions";
