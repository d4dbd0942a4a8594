import { instantSchema, type Instant } from "@holdline/core";
import { z } from "zod";
import type { PhoneControls } from "../browser/controls.ts";

export type TimeTraveller = Pick<PhoneControls, "beginTimeTravel" | "finishTimeTravel">;

/** How far the dev server's clock is ahead of this machine's. */
export async function fetchClockOffset(apiUrl: string): Promise<number> {
  const response = await fetch(`${apiUrl}/dev/clock`);
  const { now } = z.object({ now: instantSchema }).parse(await response.json());
  return Date.parse(now) - Date.now();
}

/** Moves the server and the phones to one moment, as if that much time had passed. */
export async function moveClock(
  apiUrl: string,
  phones: TimeTraveller[],
  now: Instant,
): Promise<void> {
  await Promise.all(phones.map((phone) => phone.beginTimeTravel(now)));
  try {
    const response = await fetch(`${apiUrl}/dev/clock`, {
      method: "POST",
      headers: { "content-type": "application/json" },
      body: JSON.stringify({ now }),
    });
    if (!response.ok) throw new Error(`The clock did not move: ${await response.text()}`);
  } finally {
    await Promise.all(phones.map((phone) => phone.finishTimeTravel()));
  }
}
