import type { Entry } from "@holdline/core";
import { createNodePhone, type NodePhone, type NodePhoneOptions } from "./phone.ts";

/** A running phone with this person signed in, their only restaurant pulled and a thermometer paired. */
export async function readyPhone(
  { email, password }: { email: string; password: string },
  options: NodePhoneOptions,
): Promise<NodePhone> {
  const phone = createNodePhone(options);
  const { auth, sync, thermometer } = await phone.launch();
  await auth.signIn({ email, password });
  await thermometer.pair(phone.thermometer.peripheralId);
  await sync.catchUp();
  return phone;
}

export type CapturePlan = {
  sessionId: string;
  productId: string;
  tempF?: number;
  parentReadingId?: string;
  /** Left out, a tiny new one. */
  jpeg?: Buffer;
};

/** What Capture and Confirm do to the log, without the wait for a thermometer or for recognition. */
export async function captureOn(
  phone: NodePhone,
  { jpeg, tempF = 150, ...plan }: CapturePlan,
): Promise<Entry<"reading">> {
  const { clock, log, photos } = phone.services;
  const tap = { at: clock.now(), clock: clock.evidence() };
  const photoKey = await photos.keep(phone.photos.takePicture(jpeg));
  const proof = { photoKey, photoAt: tap.at, probeSerial: phone.thermometer.serial };
  return log.record({ kind: "reading", source: "probe", tempF, ...proof, ...plan }, tap);
}
