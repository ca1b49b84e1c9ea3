import { View } from "react-native";
import Avatar from "@shared/components/Avatar";
import RichText from "@shared/components/richText/RichText";
import SectionTitle from "@shared/components/SectionTitle";
import Typography from "@shared/components/Typography";
import { dotted, timeAgo } from "@shared/utils/format";

const isSameCopy = (one, other) => JSON.stringify(one) === JSON.stringify(other);

function Copy({ copy: { title, body, imageUrl } }) {
  return (
    <View className="mt-1 gap-1 rounded-picture border border-line bg-surface px-3 pt-2.5">
      <View className="flex-row items-center gap-2 pb-1.5">
        {imageUrl && <Avatar name={title} url={imageUrl} size={48} />}
        <Typography variant="secondary" weight="semibold" className="flex-1">
          {title}
        </Typography>
      </View>
      <RichText html={body} />
    </View>
  );
}

/** Reports, each run of them followed by the item as it stood when they were made. */
export default function ReportList({ reports }) {
  if (reports.length === 0) return null;
  return (
    <>
      <SectionTitle title="Reports" />
      {reports.map(({ id, reason, reporter, status, createdAt, copy }, place) => (
        <View key={id} className="px-4 pb-3">
          <Typography weight="medium">{reason}</Typography>
          <Typography variant="label" tone="muted">
            {dotted(`From ${reporter.displayName}`, timeAgo(createdAt), status)}
          </Typography>
          {!isSameCopy(copy, reports[place + 1]?.copy) && <Copy copy={copy} />}
        </View>
      ))}
    </>
  );
}
