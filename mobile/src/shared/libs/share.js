import Share from "react-native-share";
import { SERVER_ORIGIN } from "./serverOrigin";
import { showError } from "./toast";

export const shareCard = ({ title, targetPath }) =>
  Share.open({
    title,
    message: title,
    url: `${SERVER_ORIGIN}${targetPath}`,
    failOnCancel: false,
  }).catch(showError);
