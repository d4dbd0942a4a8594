import { minutesAfter, toInstant } from "@holdline/core";
import { useState, type ReactNode } from "react";
import { fetchClockOffset, moveClock } from "../../web/devClock.ts";
import { Group } from "../components/controls.tsx";
import { showOutcome, usePhones } from "../phones.ts";
import type { DemoSession } from "../session.ts";
import { clockFace, useDevTime } from "../useDevTime.ts";

const STEPS = { "+1 min": 1, "+5 min": 5, "+15 min": 15, "+1 h": 60, "+1 day": 24 * 60 };

async function advance(apiUrl: string, minutes: number): Promise<void> {
  const phones = Object.values(usePhones.getState().phones).filter((phone) => phone !== undefined);
  const now = toInstant(Date.now() + (await fetchClockOffset(apiUrl)));
  await moveClock(
    apiUrl,
    phones.map(({ controls }) => controls),
    minutesAfter(now, minutes),
  );
}

export function ClockSection({
  session: { apiUrl, timezone },
}: {
  session: DemoSession;
}): ReactNode {
  const now = useDevTime(apiUrl);
  const [moving, setMoving] = useState(false);

  function step(minutes: number): void {
    setMoving(true);
    showOutcome(advance(apiUrl, minutes).finally(() => setMoving(false)));
  }

  return (
    <Group title="Clock" note={timezone}>
      <time>{now ? clockFace(now, timezone) : "–"}</time>
      <div className="buttons">
        {Object.entries(STEPS).map(([label, minutes]) => (
          <button key={label} disabled={moving} onClick={() => step(minutes)}>
            {label}
          </button>
        ))}
      </div>
    </Group>
  );
}
