import { z } from "zod";
import { idSchema, localeSchema, nameSchema } from "../primitives.ts";
import { roleSchema } from "../roles.ts";
import { instantSchema } from "../time.ts";
import { emptySchema, idParamsSchema } from "./common.ts";
import type { Endpoint, Problems } from "./endpoint.ts";

export const rosterMemberSchema = z.object({
  userId: idSchema,
  name: z.string(),
  role: roleSchema,
  locale: localeSchema,
  /** `hashPin(pin, pinSalt)`. */
  pinHash: z.string(),
});
export type RosterMember = z.infer<typeof rosterMemberSchema>;

export const deviceLinkSchema = z.object({
  restaurantId: idSchema,
  restaurantName: z.string(),
  pinSalt: z.string(),
  /** The members who have a PIN. */
  roster: z.array(rosterMemberSchema),
});
/** What a shared device needs to sign people in with no connection. */
export type DeviceLink = z.infer<typeof deviceLinkSchema>;

const listedDeviceSchema = z.object({
  id: idSchema,
  name: z.string(),
  /** Null for a member's own phone. */
  linkedAt: instantSchema.nullable(),
  /** The member who last signed in on it. Null for a shared device. */
  ownerName: z.string().nullable(),
  lastSyncedAt: instantSchema,
});
export type ListedDevice = z.infer<typeof listedDeviceSchema>;

const linkParamsSchema = idParamsSchema.extend({ deviceId: idSchema });

export const deviceEndpoints = {
  registerDevice: {
    method: "post",
    path: "/devices",
    summary: "Register a phone and get its upload token",
    body: z.object({ name: nameSchema }),
    response: z.object({ id: idSchema, deviceToken: z.string() }),
  },
  checkInDevice: {
    method: "post",
    path: "/device/check-in",
    summary: "Say that this device has synced, and learn whether it is linked",
    callers: "device",
    response: z.object({ link: deviceLinkSchema.nullable() }),
  },
  listDevices: {
    method: "get",
    path: "/restaurants/{id}/devices",
    summary: "The shared devices, then the phones that crew and managers have used lately",
    params: idParamsSchema,
    response: z.object({ devices: z.array(listedDeviceSchema) }),
  },
  linkDevice: {
    method: "put",
    path: "/restaurants/{id}/devices/{deviceId}",
    summary: "Share a device that one has signed in on, or rename a shared one",
    params: linkParamsSchema,
    body: z.object({ name: nameSchema.optional() }),
    response: emptySchema,
  },
  unlinkDevice: {
    method: "delete",
    path: "/restaurants/{id}/devices/{deviceId}",
    summary: "Stop sharing a device, which signs the restaurant's people out of it",
    params: linkParamsSchema,
    response: emptySchema,
  },
} as const satisfies Record<string, Endpoint>;

export const deviceProblems = {
  device_not_linked: { status: 403, message: "This device is not linked to a restaurant." },
  device_linked_elsewhere: {
    status: 409,
    message: "This device is linked to another restaurant. Unlink it there first.",
  },
} as const satisfies Problems;
