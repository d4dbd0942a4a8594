import { SECOND_MS } from "@holdline/core";
import type { Advertisement, Bluetooth } from "#platform/bluetooth.ts";
import type { Cancel, System } from "#platform/system.ts";
import { createTimer } from "../timer.ts";
import { GATT } from "./gatt.ts";
import { parseBattery } from "./packets.ts";
import { PROFILES } from "./profiles.ts";
import type { NearbyThermometer } from "./state.ts";

/** Advertisements come many times a second, far faster than anyone can read a list. */
const REFRESH_MS = SECOND_MS;
const GONE_AFTER_MS = 12 * SECOND_MS;

type ScanParts = {
  bluetooth: Bluetooth;
  system: Pick<System, "now" | "after">;
  /** For one that doesn't advertise its battery. */
  readBattery(peripheralId: string): Promise<number | null>;
  onChange(nearby: NearbyThermometer[]): void;
};

/** Lists thermometers in the order they were found, so that no row moves under a thumb. */
export function scanNearby({ bluetooth, system, readBattery, onChange }: ScanParts): Cancel {
  const heard = new Map<string, { name: string | null; rssi: number | null; at: number }>();
  const batteries = new Map<string, number | null>();
  const refresh = createTimer(system, publish);
  let scanning = true;

  function publish(): void {
    if (!scanning) return;
    refresh.restart(REFRESH_MS);
    onChange(
      [...heard]
        .filter(([, { at }]) => system.now() - at < GONE_AFTER_MS)
        .map(([peripheralId, { name, rssi }]) => ({
          peripheralId,
          name,
          rssi,
          battery: batteries.get(peripheralId) ?? null,
        })),
    );
  }

  function hear(advertisement: Advertisement): void {
    const { peripheralId, name, rssi, serviceData } = advertisement;
    const known = heard.get(peripheralId);
    if (!known && !PROFILES.some((profile) => profile.isAdvertisedBy(advertisement))) return;
    heard.set(peripheralId, { name: name ?? known?.name ?? null, rssi, at: system.now() });

    const advertised = parseBattery(serviceData[GATT.battery.service] ?? new Uint8Array());
    if (advertised.ok) batteries.set(peripheralId, advertised.value);
    if (known) return;
    publish();
    if (advertised.ok) return;
    // One that won't answer stays in the list, with its battery unknown.
    readBattery(peripheralId)
      .then((battery) => batteries.set(peripheralId, battery))
      .then(publish, publish);
  }

  const stop = bluetooth.scan(hear);
  return () => {
    scanning = false;
    stop();
    refresh.cancel();
    onChange([]);
  };
}
