import { z } from "zod";
import type { Keychain } from "#platform/storage.ts";

const KEY = "thermometer";

const pairingSchema = z.object({
  peripheralId: z.string(),
  serial: z.string(),
  name: z.string().nullable(),
});
export type Pairing = z.infer<typeof pairingSchema>;

export async function loadPairing(keychain: Keychain): Promise<Pairing | null> {
  const stored = await keychain.get(KEY);
  return stored === null ? null : pairingSchema.parse(JSON.parse(stored));
}

export function savePairing(keychain: Keychain, pairing: Pairing | null): Promise<void> {
  return pairing ? keychain.set(KEY, JSON.stringify(pairing)) : keychain.remove(KEY);
}
