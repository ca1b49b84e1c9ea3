import { TopicRow, useBusiestQuery } from "@features/topics";
import SectionTitle from "@shared/components/SectionTitle";

const SHOWN = 3;

export default function BusyNow() {
  const query = useBusiestQuery();

  const topics = query.data?.items.slice(0, SHOWN) ?? [];
  if (topics.length === 0) return null;
  return (
    <>
      <SectionTitle title="Busy now" />
      {topics.map((topic) => (
        <TopicRow key={topic.id} topic={topic} namesForum />
      ))}
    </>
  );
}
