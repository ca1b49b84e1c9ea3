import Toast from "react-native-toast-message";
import { messageOf } from "./ApiError";

export const showToast = (message) => Toast.show({ type: "notice", text1: message });

export const showError = (error) => showToast(messageOf(error));
