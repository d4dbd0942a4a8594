import {
  afterRightPin,
  afterWrongPin,
  hashPin,
  NO_WRONG_PINS,
  pinWaitSeconds,
  type Clock,
  type DeviceLink,
  type RosterMember,
  type SignIn,
} from "@holdline/core";
import { AppError, hasReason } from "#api/AppError.ts";
import type { Api } from "#api/client.ts";
import type { Secrets, Vault } from "./vault.ts";

/** Past this, the phone's own hashes decide, so that switching person never waits on bad Wi-Fi. */
const PATIENCE_MS = 2500;

export type PinParts = { api: Api; vault: Vault; clock: Clock };

function linkIn(vault: Vault): DeviceLink & { deviceId: string } {
  const { link, device } = vault.store.getState();
  if (!link || !device) throw new AppError("device_not_linked");
  return { ...link, deviceId: device.id };
}

/** Counts wrong tries in the keychain, so neither airplane mode nor a restart ends a delay. */
async function withDelays<Result>(
  { vault, clock }: PinParts,
  check: () => Result | Promise<Result>,
): Promise<Result> {
  const { wrongPins } = vault.store.getState();
  const retryAfterSeconds = pinWaitSeconds(wrongPins ?? NO_WRONG_PINS, clock.now());
  if (retryAfterSeconds > 0) throw new AppError("pin_locked", { details: { retryAfterSeconds } });
  const note = (after: typeof afterRightPin) =>
    vault.update("wrongPins", (wrong) => after(wrong ?? NO_WRONG_PINS, clock.now()));
  try {
    const result = await check();
    await note(afterRightPin);
    return result;
  } catch (error) {
    if (hasReason(error, "wrong_pin")) await note(afterWrongPin);
    throw error;
  }
}

function findInRoster({ roster, pinSalt }: DeviceLink, pin: string): RosterMember {
  const hash = hashPin(pin, pinSalt);
  const member = roster.find(({ pinHash }) => pinHash === hash);
  if (!member) throw new AppError("wrong_pin");
  return member;
}

export function memberWithPin(parts: PinParts, pin: string): Promise<RosterMember> {
  return withDelays(parts, () => findInRoster(linkIn(parts.vault), pin));
}

export async function askServerAboutPin(
  { api, vault }: PinParts,
  pin: string,
  timeoutMs?: number,
): Promise<SignIn> {
  return api.signInWithPin({ body: { deviceId: linkIn(vault).deviceId, pin }, timeoutMs });
}

export function checkPin(parts: PinParts, pin: string): Promise<NonNullable<Secrets["signIn"]>> {
  return withDelays(parts, async () => {
    try {
      return await askServerAboutPin(parts, pin, PATIENCE_MS);
    } catch (error) {
      if (hasReason(error, "wrong_pin", "pin_locked", "device_not_linked")) throw error;
      const link = linkIn(parts.vault);
      const { userId: id, name, locale, role } = findInRoster(link, pin);
      const { restaurantId, restaurantName } = link;
      return {
        user: { id, name, locale, email: null, supportStaff: false },
        memberships: [{ restaurantId, restaurantName, role }],
        method: "pin",
        deviceId: link.deviceId,
      };
    }
  });
}
