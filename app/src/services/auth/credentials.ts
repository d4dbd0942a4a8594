import { MINUTE_MS, SECOND_MS, type SignIn } from "@holdline/core";
import { Mutex } from "async-mutex";
import { jwtDecode } from "jwt-decode";
import { AppError, hasReason } from "#api/AppError.ts";
import type { Credentials } from "#api/client.ts";
import { askServerAboutPin, type PinParts } from "./pins.ts";
import { withNews } from "./state.ts";

/** `offlinePin` is the PIN of a sign-in that the server hasn't heard of yet. */
export function createCredentials(parts: PinParts, offlinePin: () => string): Credentials {
  const { api, vault, clock } = parts;
  const mutex = new Mutex();

  function isFresh(token: string): boolean {
    const { exp = Infinity } = jwtDecode(token);
    return exp * SECOND_MS - Date.parse(clock.now()) > MINUTE_MS;
  }

  function renewUser(staleToken: string | undefined, userId: string | undefined): Promise<string> {
    return mutex.runExclusive(async () => {
      const { signIn } = vault.store.getState();
      // One person's request must never be sent again under the next person's name.
      if (!signIn || signIn.user.id !== userId) throw new AppError("unauthenticated");
      const { token, refreshToken } = signIn;
      if (token && token !== staleToken) return token;

      const replaceWith = (renewed: SignIn | null) =>
        vault.update("signIn", (current) =>
          current?.user.id === userId && current.refreshToken === refreshToken
            ? renewed && withNews(vault.store.getState(), renewed)
            : current,
        );
      try {
        const renewed = await (refreshToken
          ? api.refreshSignIn({ body: { refreshToken } })
          : askServerAboutPin(parts, offlinePin()));
        await replaceWith(renewed.user.id === userId ? renewed : null);
        if (renewed.user.id === userId) return renewed.token;
      } catch (error) {
        if (!hasReason(error, "unauthenticated", "wrong_pin", "device_not_linked")) throw error;
        await replaceWith(null);
      }
      throw new AppError("unauthenticated");
    });
  }

  return {
    async tokenFor(bearer) {
      const { signIn, device } = vault.store.getState();
      // A PIN opens no more of these routes than its device does.
      const asUser = bearer === "user" || (bearer !== "device" && signIn?.method === "password");
      if (asUser) {
        const token = signIn?.token;
        return token && isFresh(token) ? token : renewUser(token, signIn?.user.id);
      }
      if (!device) throw new AppError("unauthenticated");
      return device.deviceToken;
    },
    async renew(staleToken) {
      // A device's token never expires, so the server has lost the device. A password sign-in mends that.
      if (staleToken === vault.store.getState().device?.deviceToken)
        throw new AppError("unauthenticated", { status: 401 });
      return renewUser(staleToken, jwtDecode(staleToken).sub);
    },
  };
}
