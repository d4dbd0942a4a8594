import type { Alert } from "@holdline/core";
import PQueue from "p-queue";
import { RESTAURANT_CHANGED } from "#db/signals.ts";
import type { Base } from "#http/base.ts";
import { waitingFor, watchersOf } from "./deliveries.ts";
import type { Line, PushSender } from "./sender.ts";

/** Its ids are devices that have a new delivery. */
const ALERTS_WAITING = "alerts_waiting";

export type StreamSender = PushSender & {
  /** Delivers what no signal announced, as when a server died just after its commit. */
  recheck(): Promise<void>;
  close(): Promise<void>;
};

type Stream = Line & { unacknowledged: Set<string> };

function versionOf({ id, revision }: Alert): string {
  return `${id}/${revision}`;
}

/** Writes to the streams that are open on this server, whichever server raised the alert. */
export function createStreamSender({ db, signals, clock, log }: Base): StreamSender {
  const streams = new Map<string, Stream>();
  const awaited = new Set<string>();
  const changed = new Set<string>();
  // One look at a time, so that two never write the same alert, and a burst shares one query.
  const looks = new PQueue({ concurrency: 1 });
  let closed = false;

  async function writeAlerts(deviceIds: string[]): Promise<void> {
    for (const [deviceId, waiting] of await waitingFor(db, deviceIds, clock.now())) {
      const stream = streams.get(deviceId);
      if (!stream) continue;
      const alerts = waiting.filter((alert) => !stream.unacknowledged.has(versionOf(alert)));
      stream.unacknowledged = new Set(waiting.map(versionOf));
      if (alerts.length > 0) stream.write({ type: "alerts", alerts });
    }
  }

  async function writeChanges(restaurantIds: string[]): Promise<void> {
    for (const { deviceId, restaurantId } of await watchersOf(db, restaurantIds))
      streams.get(deviceId)?.write({ type: "changed", restaurantId });
  }

  function look(
    pending: Set<string>,
    ids: Iterable<string>,
    write: typeof writeAlerts,
  ): Promise<void> {
    for (const id of ids) pending.add(id);
    return looks
      .add(async () => {
        const batch = [...pending];
        pending.clear();
        if (batch.length > 0 && streams.size > 0) await write(batch);
      })
      .catch((error: Error) => log.warn({ cause: error.message }, "Could not feed the streams"));
  }

  function deliverTo(deviceIds: Iterable<string>): Promise<void> {
    return look(awaited, deviceIds, writeAlerts);
  }

  signals.on(ALERTS_WAITING, (ids) => deliverTo(ids.filter((id) => streams.has(id))));
  signals.on(RESTAURANT_CHANGED, (ids) => look(changed, ids, writeChanges));
  signals.onReconnect(() => {
    for (const stream of streams.values()) stream.write({ type: "connected" });
    void deliverTo(streams.keys());
  });

  return {
    register(deviceId, line) {
      if (closed) line.end();
      const stream = { ...line, unacknowledged: new Set<string>() };
      streams.get(deviceId)?.end();
      streams.set(deviceId, stream);
      line.write({ type: "connected" });
      void deliverTo([deviceId]);
      return () => streams.get(deviceId) === stream && streams.delete(deviceId);
    },
    send(pushes) {
      for (const id of pushes.flatMap(({ deviceIds }) => deviceIds))
        signals.send(ALERTS_WAITING, id);
    },
    recheck: () => deliverTo(streams.keys()),
    close() {
      closed = true;
      for (const stream of streams.values()) stream.end();
      streams.clear();
      return looks.onIdle();
    },
  };
}
