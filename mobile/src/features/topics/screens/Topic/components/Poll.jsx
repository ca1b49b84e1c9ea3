import { MESSAGES } from "@charcha/contract";
import { useState } from "react";
import { View } from "react-native";
import Button from "@shared/components/Button";
import OfflineWriteNote from "@shared/components/OfflineWriteNote";
import Typography from "@shared/components/Typography";
import { gateWrite } from "@shared/libs/writeGate";
import { useIsOnline } from "@shared/store/connectionStore";
import { countOf, dotted, formatMoment } from "@shared/utils/format";
import { useVoteMutation } from "../../../services/useVoteMutation";
import PollChoice from "./PollChoice";
import PollResult from "./PollResult";

function reasonAgainstVoting({ locked, poll }) {
  if (poll.myOptionIds.length > 0) return MESSAGES.alreadyVoted;
  if (poll.closed) return MESSAGES.pollClosed;
  return locked ? MESSAGES.topicLocked : null;
}

export default function Poll({ topic }) {
  const { poll } = topic;
  const [chosen, setChosen] = useState([]);
  const vote = useVoteMutation(topic);
  const isOnline = useIsOnline();
  const refusal = reasonAgainstVoting(topic);

  function choose(id) {
    if (!poll.multi) return setChosen([id]);
    setChosen(chosen.includes(id) ? chosen.filter((other) => other !== id) : [...chosen, id]);
  }

  const closing = poll.closesAt && !poll.closed && `Closes ${formatMoment(poll.closesAt)}`;
  return (
    <View className="gap-2 border-b border-line p-4">
      <Typography variant="label" weight="medium" tone="muted">
        {refusal ?? (poll.multi ? "Poll · choose as many as you like" : "Poll · choose one")}
      </Typography>
      {poll.options.map((option) =>
        refusal ? (
          <PollResult key={option.id} option={option} poll={poll} />
        ) : (
          <PollChoice
            key={option.id}
            label={option.label}
            isMulti={poll.multi}
            isChosen={chosen.includes(option.id)}
            onPress={() => choose(option.id)}
          />
        ),
      )}
      {!refusal && (
        <>
          <Button
            title="Vote"
            disabled={chosen.length === 0 || !isOnline}
            isBusy={vote.isPending}
            onPress={() => gateWrite("vote in this poll", () => vote.mutate(chosen))}
          />
          <OfflineWriteNote />
        </>
      )}
      <Typography variant="label" tone="muted">
        {dotted(countOf(poll.voterCount, "vote"), closing)}
      </Typography>
    </View>
  );
}
