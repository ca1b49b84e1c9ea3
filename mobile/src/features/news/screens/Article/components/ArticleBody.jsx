import { View } from "react-native";
import Avatar from "@shared/components/Avatar";
import Chip from "@shared/components/Chip";
import RichText from "@shared/components/richText/RichText";
import Typography from "@shared/components/Typography";
import { openCard } from "@shared/libs/navigation";
import { dotted, formatMoment } from "@shared/utils/format";

export default function ArticleBody({ article: { author, publishedAt, body, entities } }) {
  return (
    <View className="gap-4 px-4 pt-4">
      <View className="flex-row items-center gap-2">
        <Avatar name={author.displayName} url={author.avatarUrl} size={24} />
        <Typography variant="label" tone="muted" className="flex-1">
          {dotted(`By ${author.displayName}`, publishedAt && formatMoment(publishedAt))}
        </Typography>
      </View>
      <RichText html={body} variant="article" />
      {entities.length > 0 && (
        <View className="gap-1 border-t border-line pt-4">
          <Typography role="heading" variant="label" weight="medium" tone="muted">
            In this story
          </Typography>
          <View className="flex-row flex-wrap gap-x-2">
            {entities.map((entity) => (
              <Chip
                key={entity.id}
                role="link"
                title={entity.name}
                onPress={() => openCard(entity)}
              />
            ))}
          </View>
        </View>
      )}
    </View>
  );
}
