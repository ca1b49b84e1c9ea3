import Typography from "@shared/components/Typography";
import Poll from "./Poll";

/** The opening post, with the topic's whole title above it and its poll below. */
export default function TopicOpening({ topic, children }) {
  return (
    <>
      <Typography variant="title" className="px-4 pt-4">
        {topic.title}
      </Typography>
      {children}
      {topic.poll && <Poll topic={topic} />}
    </>
  );
}
