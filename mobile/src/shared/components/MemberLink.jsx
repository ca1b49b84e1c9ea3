import { paths } from "@charcha/contract";
import { View } from "react-native";
import { openPath } from "@shared/libs/navigation";
import Avatar from "./Avatar";
import Tappable from "./Tappable";
import Typography from "./Typography";

const ROW = "min-h-11 shrink flex-row items-center gap-2";

/** A member's avatar and name, which open their profile. A deleted member has none. */
export default function MemberLink({
  member: { id, username, displayName, avatarUrl },
  onPress = () => openPath(paths.member(id)),
}) {
  const face = (
    <>
      <Avatar name={displayName} url={avatarUrl} />
      <Typography variant="secondary" weight="semibold" numberOfLines={1} className="shrink">
        {displayName}
      </Typography>
    </>
  );
  if (!username) return <View className={ROW}>{face}</View>;
  return (
    <Tappable role="link" onPress={onPress} className={ROW}>
      {face}
    </Tappable>
  );
}
