import { openCard } from "@shared/libs/navigation";
import Tappable from "./Tappable";

/** The bordered frame of an item in a feed. A tap opens the item. */
export default function Card({ item, children }) {
  return (
    <Tappable
      role="link"
      onPress={() => openCard(item)}
      className="mx-4 mb-2.5 gap-2 rounded-card border border-line bg-surface p-3"
    >
      {children}
    </Tappable>
  );
}
