import Typography from "./Typography";

export default function SectionTitle({ title }) {
  return (
    <Typography role="heading" variant="article" weight="semibold" className="px-4 pb-2 pt-3">
      {title}
    </Typography>
  );
}
