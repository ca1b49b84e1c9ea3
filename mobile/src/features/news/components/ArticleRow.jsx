import { CATEGORY_NAMES } from "@charcha/contract";
import { View } from "react-native";
import Picture from "@shared/components/Picture";
import Tappable from "@shared/components/Tappable";
import Typography from "@shared/components/Typography";
import { openCard } from "@shared/libs/navigation";
import { timeAgo } from "@shared/utils/format";

const LEAD = { frame: "gap-3 pb-3", picture: { size: "card" }, text: "gap-1", title: "title" };
const COMPACT = {
  frame: "flex-row gap-3 py-3",
  picture: { size: "thumb", aspectRatio: 4 / 3, className: "w-[104px] self-start" },
  text: "flex-1 gap-1",
  title: "post",
};

/** An article in a list of news: compact, or large when it `isLead`. */
export default function ArticleRow({ item, isLead }) {
  const layout = isLead ? LEAD : COMPACT;
  return (
    <Tappable
      role="link"
      onPress={() => openCard(item)}
      className={`border-b border-line px-4 ${layout.frame}`}
    >
      {item.picture && <Picture url={item.picture.url} {...layout.picture} />}
      <View className={layout.text}>
        <Typography variant={layout.title} weight="semibold" numberOfLines={3}>
          {item.title}
        </Typography>
        <Typography variant="label" tone="muted">
          <Typography variant="label" tone="accent">
            {CATEGORY_NAMES[item.category]}
          </Typography>
          {` · ${timeAgo(item.publishedAt)}`}
        </Typography>
      </View>
    </Tappable>
  );
}
