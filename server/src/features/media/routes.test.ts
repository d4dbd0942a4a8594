import { hash } from "node:crypto";
import { MAX_PHOTO_BYTES } from "@holdline/core";
import { addMember, openKitchen, signUp, uniquePhoto } from "@holdline/dev/server/fixtures.ts";
import { startTestServer } from "@holdline/dev/server/testServer.ts";
import sharp from "sharp";
import { expect, test } from "vitest";

const server = await startTestServer();
const bytesOf = async (blob) => Buffer.from(await blob.arrayBuffer());
const blank = (side) =>
  sharp({ create: { width: side, height: side, channels: 3, background: "grey" } });

test("a photo keeps its key and its bytes, and only its restaurant sees it", async () => {
  const kitchen = await openKitchen(server);
  const file = await uniquePhoto();
  const { photoKey } = await kitchen.device.api.uploadPhoto({ file });
  expect(photoKey).toBe(hash("sha256", await bytesOf(file)));
  expect(await kitchen.device.api.uploadPhoto({ file })).toEqual({ photoKey });
  await kitchen.log({ photoKey });

  const get = ({ token }) =>
    fetch(`${server.url}/media/${photoKey}`, { headers: { authorization: `Bearer ${token}` } });
  expect(await bytesOf(await get(await addMember(kitchen, "crew")))).toEqual(await bytesOf(file));
  expect((await get(await signUp(server))).status).toBe(404);
});

test.each([
  ["nothing", "not_an_image", async () => ""],
  ["text", "not_an_image", async () => "hello"],
  [
    "a drawing",
    "not_an_image",
    async () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>',
  ],
  [
    "most of a JPEG",
    "not_an_image",
    async () => (await blank(800).jpeg().toBuffer()).subarray(0, -500),
  ],
  ["64 megapixels", "too_many_pixels", () => blank(8000).jpeg().toBuffer()],
  ["too many bytes", "too_large", async () => Buffer.alloc(MAX_PHOTO_BYTES + 5000)],
])("an upload of %s is refused as %s", async (_, reason, make) => {
  const { api } = await signUp(server);
  await expect(api.uploadPhoto({ file: new Blob([await make()]) })).rejects.toMatchObject({
    reason,
  });
});
