import { MESSAGES } from "@charcha/contract";
import { useIsBlocked } from "@features/safety";
import Tappable from "@shared/components/Tappable";
import Typography from "@shared/components/Typography";

export default function PostQuote({ quote: { hidden, authorId, authorName, excerpt }, onPress }) {
  const isBlocked = useIsBlocked(authorId);
  const standIn = hidden ? MESSAGES.postRemoved : isBlocked && "From a member you blocked";

  return (
    <Tappable
      role="link"
      onPress={onPress}
      className="mb-2 min-h-11 justify-center rounded-tag border-l-2 border-muted bg-raised px-2.5 py-2"
    >
      <Typography variant="secondary" tone="muted" numberOfLines={3}>
        {!standIn && (
          <Typography variant="secondary" weight="semibold">{`${authorName} `}</Typography>
        )}
        {standIn || excerpt || "shared a picture"}
      </Typography>
    </Tappable>
  );
}
