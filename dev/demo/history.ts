import { localDateOf, minutesAfter, sessionsBetween, type Instant } from "@holdline/core";
import { workSession, type DemoKitchen, type Incident } from "./workSession.ts";

/** What happened, by how many sessions ago. The rest went well. */
export type Story = Partial<Record<number, Incident | "missed" | "late">>;
export type Scene = { at: Instant; play(): Promise<unknown> };

const UNSIGNED_SESSIONS = 6;

/** One scene for each session whose deadline has passed by `now`. */
export function scenesOf(kitchen: DemoKitchen, story: Story, now: Instant): Scene[] {
  const { setup, manager } = kitchen.restaurant;
  const dateOf = (instant: Instant) => localDateOf(instant, setup.timezone);
  const past = sessionsBetween(setup, dateOf(setup.savedAt), dateOf(now)).filter(
    ({ deadline }) => deadline <= now,
  );

  return past.reverse().flatMap((session, ago) => {
    const event = story[ago];
    if (event === "missed") return [];
    return {
      at:
        event === "late"
          ? minutesAfter(session.deadline, 20)
          : minutesAfter(session.dueAt, ago % 5),
      async play() {
        await workSession(kitchen, session, ago, event === "late" ? undefined : event);
        if (ago >= UNSIGNED_SESSIONS)
          await manager.api.signOffSession({ params: { id: session.id } });
      },
    };
  });
}
