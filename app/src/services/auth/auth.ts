import { roleMay, type Clock, type Endpoints, type SignIn } from "@holdline/core";
import type { z } from "zod";
import { createStore, type StoreApi } from "zustand/vanilla";
import { AppError, hasReason } from "#api/AppError.ts";
import type { Api, Credentials } from "#api/client.ts";
import { bestEffort, oneAtATime } from "../oneAtATime.ts";
import { createCredentials } from "./credentials.ts";
import { checkPin, memberWithPin } from "./pins.ts";
import { stateOf, withNews, type Author, type AuthState } from "./state.ts";
import type { Vault } from "./vault.ts";

type Form<Route extends "signUp" | "signIn" | "resetPassword"> = z.input<Endpoints[Route]["body"]>;

export type Auth = Credentials & {
  store: StoreApi<AuthState>;
  /** Like the store's `subscribe`, but first tells of the change since the app last ran. */
  follow(listener: (state: AuthState, before: AuthState) => void): void;
  signUp(form: Form<"signUp">): Promise<void>;
  signIn(form: Form<"signIn">): Promise<void>;
  resetPassword(form: Form<"resetPassword">): Promise<void>;
  signInWithPin(pin: string): Promise<void>;
  /** Works offline, and leaves the queue alone. A shared device goes back to its PIN pad. */
  signOut(): Promise<void>;
  /** Checks a PIN on the phone, without switching person. */
  managerWithPin(pin: string): Promise<Author>;
  chooseRestaurant(restaurantId: string | null): Promise<void>;
  /** Shares this device with the open restaurant's crew. */
  linkDevice(name?: string): Promise<void>;
  unlinkDevice(): Promise<void>;
  /** Tells the server that the device is in touch, and fetches its link and roster. */
  checkIn(): Promise<void>;
  /** Checks in, and fetches the person's memberships. */
  refresh(): Promise<void>;
};

export type AuthParts = { api: Api; vault: Vault; clock: Clock; deviceName: string };

export async function createAuth(parts: AuthParts): Promise<Auth> {
  const { api, vault, deviceName } = parts;
  const secrets = vault.store.getState;
  const lastRun = stateOf(secrets());
  // Nobody can tell who has picked a shared device up since it was last running.
  if (secrets().link) await vault.update("signIn", () => null);

  let offlinePin = "";
  const store = createStore(() => stateOf(secrets()));
  vault.store.subscribe((changed) => {
    const state = stateOf(changed);
    if (JSON.stringify(state) !== JSON.stringify(store.getState())) store.setState(state);
  });

  const checkIn = oneAtATime(async () => {
    if (!secrets().device) return;
    const { link } = await api.checkInDevice();
    await vault.update("signIn", (signIn) => {
      if (signIn?.method !== "pin") return signIn;
      return link?.roster.some(({ userId }) => userId === signIn.user.id) ? signIn : null;
    });
    await vault.update("link", () => link);
  });

  const refreshAccount = oneAtATime(async () => {
    if (!secrets().signIn) return;
    const account = await api.getAccount();
    await vault.update("signIn", (signIn) =>
      signIn?.user.id === account.user.id ? withNews(secrets(), account) : signIn,
    );
  });

  async function refresh(): Promise<void> {
    await checkIn();
    await refreshAccount();
  }

  function onThisDevice<Fields>(form: Fields): { body: Fields & { deviceToken?: string } } {
    return { body: { ...form, deviceToken: secrets().device?.deviceToken } };
  }

  async function admit(signIn: SignIn): Promise<void> {
    if (signIn.deviceId === null) {
      const body = { name: deviceName };
      const registered = await api.registerDevice({ body, token: signIn.token });
      await vault.update("link", () => null);
      await vault.update("device", () => registered);
    }
    const { link } = secrets();
    const managesHere = signIn.memberships.some(
      ({ restaurantId, role }) => restaurantId === link?.restaurantId && roleMay(role, "manage"),
    );
    if (managesHere) await vault.update("wrongPins", () => null);
    await vault.update("signIn", () => signIn);
  }

  function linkTo(id: string | null | undefined): { id: string; deviceId: string } {
    const { deviceId } = store.getState();
    if (!id || !deviceId) throw new AppError("device_not_linked");
    return { id, deviceId };
  }

  return {
    ...createCredentials(parts, () => offlinePin),
    store,
    follow(listener) {
      listener(store.getState(), lastRun);
      store.subscribe(listener);
    },
    checkIn,
    refresh,
    signUp: async (form) => admit(await api.signUp(onThisDevice(form))),
    signIn: async (form) => admit(await api.signIn(onThisDevice(form))),
    resetPassword: async (form) => admit(await api.resetPassword(onThisDevice(form))),
    async signInWithPin(pin) {
      const signIn = await checkPin(parts, pin).catch(async (error: unknown) => {
        if (hasReason(error, "device_not_linked")) await vault.update("link", () => null);
        throw error;
      });
      offlinePin = signIn.token ? "" : pin;
      await vault.update("signIn", () => signIn);
      // A PIN that is new to the roster must also work once its owner is inside the cooler.
      if (signIn.token) void bestEffort(checkIn());
    },
    async signOut() {
      const token = secrets().signIn?.token;
      await vault.update("signIn", () => null);
      offlinePin = "";
      if (token) void bestEffort(api.signOut({ token }));
    },
    async managerWithPin(pin) {
      const { userId: id, name, role } = await memberWithPin(parts, pin);
      if (!roleMay(role, "takeOffLine")) throw new AppError("not_a_manager");
      return { id, name, role };
    },
    chooseRestaurant: (chosenRestaurantId) =>
      vault.update("signIn", (signIn) => signIn && { ...signIn, chosenRestaurantId }),
    async linkDevice(name) {
      await api.linkDevice({ params: linkTo(store.getState().restaurantId), body: { name } });
      await checkIn();
    },
    async unlinkDevice() {
      await api.unlinkDevice({ params: linkTo(secrets().link?.restaurantId) });
      await checkIn();
    },
  };
}
