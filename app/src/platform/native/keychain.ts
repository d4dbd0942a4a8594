import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from "react-native-keychain";
import type { Keychain } from "../storage.ts";

/** Readable by the background task on a locked phone, and never restored onto another phone. */
const PROTECTION = {
  accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
};

export const keychain: Keychain = {
  async get(service) {
    const entry = await getGenericPassword({ service });
    return entry ? entry.password : null;
  },
  async set(service, value) {
    const stored = await setGenericPassword("holdline", value, { service, ...PROTECTION });
    if (!stored) throw new Error(`The keychain did not store "${service}"`);
  },
  async remove(service) {
    await resetGenericPassword({ service });
  },
  async clear() {
    for (const service of await getAllGenericPasswordServices({})) await keychain.remove(service);
  },
};
