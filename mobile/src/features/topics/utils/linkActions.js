import Link from "lucide-react-native/icons/link";
import Share2 from "lucide-react-native/icons/share-2";
import { copyLink } from "@shared/libs/copyLink";
import { shareCard } from "@shared/libs/share";

/** The menu actions that pass on a link to a "post" or a "topic". */
export const linkActions = (what, { title, targetPath }) => [
  { label: `Share ${what}`, icon: Share2, onPress: () => shareCard({ title, targetPath }) },
  { label: "Copy link", icon: Link, onPress: () => copyLink(targetPath) },
];
