import { formatCount } from "@shared/utils/format";
import Typography from "./Typography";

const NEAR = 0.8;

/** Counts down once `text` nears `limit`. `measure` gives its length as the limit counts it. */
export default function LimitCounter({ text, limit: { max }, measure, className }) {
  // The measured length is never more than the raw one, so most keystrokes stop here.
  const length = text.length < max * NEAR ? 0 : measure(text);
  if (length < max * NEAR) return null;

  const isOver = length > max;
  return (
    <Typography
      variant="badge"
      tone={isOver ? "danger" : "muted"}
      aria-live="polite"
      className={`text-right ${className ?? ""}`}
    >
      {isOver ? `${formatCount(length - max)} too many` : `${formatCount(max - length)} left`}
    </Typography>
  );
}
