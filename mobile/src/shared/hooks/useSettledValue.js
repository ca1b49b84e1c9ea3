import { useEffect, useState } from "react";

const PAUSE = 250;

/** `value`, once it has stopped changing for a moment. */
export function useSettledValue(value) {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), PAUSE);
    return () => clearTimeout(timer);
  }, [value]);
  return settled;
}
