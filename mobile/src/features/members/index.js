export { default as EditProfileScreen } from "./screens/EditProfile/EditProfileScreen";
export { default as MeScreen } from "./screens/Me/MeScreen";
export { default as MemberScreen } from "./screens/Member/MemberScreen";
