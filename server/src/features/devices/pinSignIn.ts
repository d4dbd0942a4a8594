import { afterRightPin, afterWrongPin, hashPin, pinWaitSeconds, type SignIn } from "@holdline/core";
import { beginSignIn } from "#features/accounts/signIns.ts";
import type { Tokens } from "#features/accounts/tokens.ts";
import { ApiError } from "#http/ApiError.ts";
import type { Base } from "#http/base.ts";
import { linkOf, lockForPinTry, saveWrongPins } from "./queries.ts";

export async function signInWithPin(
  { db, clock, tokens }: Base & { tokens: Tokens },
  { deviceId, pin }: { deviceId: string; pin: string },
): Promise<SignIn> {
  const signIn = await db.transaction(async (tx) => {
    const wrong = await lockForPinTry(tx, deviceId);
    const link = await linkOf(tx, deviceId);
    if (!wrong || !link) throw new ApiError("device_not_linked");

    const now = clock.now();
    const retryAfterSeconds = pinWaitSeconds(wrong, now);
    if (retryAfterSeconds > 0) throw new ApiError("pin_locked", { details: { retryAfterSeconds } });

    const typedHash = hashPin(pin, link.pinSalt);
    const userId = link.roster.find(({ pinHash }) => pinHash === typedHash)?.userId;
    if (!userId) return saveWrongPins(tx, deviceId, afterWrongPin(wrong, now));

    await saveWrongPins(tx, deviceId, afterRightPin(wrong, now));
    const who = { userId, deviceId, method: "pin" as const, onlyRestaurantId: link.restaurantId };
    return beginSignIn(tx, tokens, who, now);
  });
  // Thrown only now, so that the wrong try is committed.
  if (!signIn) throw new ApiError("wrong_pin");
  return signIn;
}
