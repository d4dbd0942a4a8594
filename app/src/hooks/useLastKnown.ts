import { useState } from "react";

/** A screen can render once more after its restaurant has closed, on its way off the stack. */
export function useLastKnown<Value>(value: Value | null): Value {
  const [last, setLast] = useState(value);
  if (value !== null && value !== last) setLast(value);
  const known = value ?? last;
  if (known === null) throw new Error("This screen needs an open restaurant.");
  return known;
}
