import { SECOND_MS, toInstant, type Instant } from "@holdline/core";
import { useEffect, useState } from "react";
import { fetchClockOffset } from "../web/devClock.ts";

/** Null while the server isn't answering. */
export function useDevTime(apiUrl: string): Instant | null {
  const [now, setNow] = useState<Instant | null>(null);
  useEffect(() => {
    const read = (): Promise<void> =>
      fetchClockOffset(apiUrl).then(
        (offsetMs) => setNow(toInstant(Date.now() + offsetMs)),
        () => setNow(null),
      );
    void read();
    const poll = setInterval(read, SECOND_MS);
    return () => clearInterval(poll);
  }, [apiUrl]);
  return now;
}

export function clockFace(moment: Instant | number, timeZone: string): string {
  const style = { weekday: "short", hour: "numeric", minute: "2-digit", timeZone } as const;
  return new Date(moment).toLocaleString("en", style);
}
