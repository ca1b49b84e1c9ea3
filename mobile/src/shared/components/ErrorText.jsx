import Typography from "./Typography";

export default function ErrorText({ message, className }) {
  if (!message) return null;
  return (
    <Typography role="alert" variant="label" tone="danger" className={className}>
      {message}
    </Typography>
  );
}
