export { default as MeScreen } from "./screens/Me/MeScreen";
export { default as MemberScreen } from "./screens/Member/MemberScreen";
