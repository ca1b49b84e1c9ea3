import Toast from "react-native-toast-message";
import { messageOf } from "./ApiError";

export const showToast = (message, onPress) =>
  Toast.show({ type: "notice", text1: message, props: { onPress } });

export const showError = (error) => showToast(messageOf(error));
