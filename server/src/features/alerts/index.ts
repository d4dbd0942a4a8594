import { HOUR_MS, MINUTE_MS, SECOND_MS } from "@holdline/core";
import type { Transaction } from "#db/database.ts";
import type { Feature } from "#features/feature.ts";
import type { Base } from "#http/base.ts";
import { dropExpiredDeliveries } from "./deliveries.ts";
import { sendDigests } from "./digest.ts";
import { raise } from "./raise.ts";
import { alertRoutes } from "./routes.ts";
import type { PushSender } from "./sender.ts";
import { settleAlerts } from "./settle.ts";
import { noteWhoIsWorking } from "./shifts.ts";
import { createStreamSender } from "./streamSender.ts";
import { sweep } from "./sweep.ts";

const EXCERPT_LENGTH = 140;

/** What an entry point may hand in. */
export type AlertOptions = {
  /** Given the live stream's sender, the one to use in its place. */
  pushSender?(stream: PushSender): PushSender;
};

export type SupportMessage = {
  toUserIds: string[];
  toStaff: boolean;
  senderName: string;
  text: string;
};

/** What other features may ask of this one. */
export type Alerter = {
  /** Call it in the transaction that stores the message. */
  announceSupportMessage(tx: Transaction, message: SupportMessage): Promise<void>;
};

export function alertFeature(parts: Base & AlertOptions): Feature & Alerter {
  const { db, clock } = parts;
  const stream = createStreamSender(parts);
  const sender = parts.pushSender?.(stream) ?? stream;

  return {
    routes: [alertRoutes(parts, sender)],
    jobs: [
      { name: "sweep", everyMs: SECOND_MS / 4, run: () => sweep(db, sender, clock.now()) },
      { name: "send digests", everyMs: MINUTE_MS, run: () => sendDigests(db, sender, clock.now()) },
      { name: "recheck streams", everyMs: 5 * SECOND_MS, run: stream.recheck },
      {
        name: "drop old deliveries",
        everyMs: HOUR_MS,
        run: () => dropExpiredDeliveries(db, clock.now()),
      },
    ],
    async onEntry(tx, event) {
      await noteWhoIsWorking(tx, event);
      await settleAlerts(tx, sender, event);
    },
    async announceSupportMessage(tx, { toUserIds, toStaff, senderName, text }) {
      const excerpt = [...text].slice(0, EXCERPT_LENGTH).join("");
      const content = { kind: "support", toStaff, senderName, excerpt } as const;
      await raise(tx, sender, [{ content, recipientIds: toUserIds }], clock.now());
    },
    close: stream.close,
  };
}
