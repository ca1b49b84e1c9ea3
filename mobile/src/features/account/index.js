export { useAccountSync } from "./hooks/useAccountSync";
export { default as SignInScreen } from "./screens/SignIn/SignInScreen";
export { adoptUser, resumeSignUp, signOut } from "./services/accountFlow";
