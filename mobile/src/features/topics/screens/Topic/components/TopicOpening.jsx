import Typography from "@shared/components/Typography";
import Poll from "./Poll";

/** The opening post, with the topic's whole title above it and its poll below. */
export default function TopicOpening({ topic, children }) {
  return (
    <>
      <Typography variant="title" className="px-4 pt-4">
        {topic.title}
      </Typography>
      {topic.spoiler && (
        <Typography variant="label" weight="medium" tone="accent" className="px-4 pt-1">
          This topic has spoilers
        </Typography>
      )}
      {children}
      {topic.poll && <Poll topic={topic} />}
    </>
  );
}
