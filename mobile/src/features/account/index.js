export { useAccountSync } from "./hooks/useAccountSync";
export { default as DeleteAccountScreen } from "./screens/DeleteAccount/DeleteAccountScreen";
export { default as SignInScreen } from "./screens/SignIn/SignInScreen";
export { adoptUser, editProfile, resumeSignUp, signOut } from "./services/accountFlow";
