import { pino } from "pino";
import sharp from "sharp";
import { afterAll, expect, onTestFinished, test } from "vitest";
import { MAX_LIVE_PHOTOS, pixelsOf, startEncoder } from "./encoder.ts";
import { DEFAULT_MODEL_FOLDER } from "./model/files.ts";
import { picture } from "./test/pictures.ts";

const logged = [];
const log = pino({}, { write: (line) => logged.push(JSON.parse(line)) });
const encoder = startEncoder(DEFAULT_MODEL_FOLDER, log);
afterAll(() => encoder.close());

const pizza = await picture("pizza").jpeg().toBuffer();

test("a photo taken sideways is turned upright", async () => {
  const upright = await picture("pizza").resize(224, 224).png().toBuffer();
  const sideways = await sharp(upright).rotate(270).withMetadata({ orientation: 6 }).toBuffer();

  expect(Buffer.compare(await pixelsOf(sideways), await pixelsOf(upright))).toBe(0);
});

test("a live photo overtakes the examples that were waiting", async () => {
  const finished = [];
  const examples = [1, 2, 3].map(() =>
    encoder.lookWhenIdle(pizza).then(() => finished.push("example")),
  );
  await pixelsOf(pizza);
  await Promise.all([...examples, encoder.lookNow(pizza).then(() => finished.push("live"))]);

  expect(finished.at(-1)).toBe("example");
});

test("overload is refused at once, and abandoned photos are skipped", async () => {
  const hangUp = new AbortController();
  const admitted = Promise.allSettled(
    Array.from({ length: MAX_LIVE_PHOTOS }, () => encoder.lookNow(pizza, hangUp.signal)),
  );

  await expect(encoder.lookNow(pizza)).rejects.toMatchObject({
    problem: { reason: "recognition_busy" },
  });
  hangUp.abort();
  expect((await admitted).map(({ status }) => status)).not.toContain("fulfilled");
  expect((await encoder.lookNow(pizza)).foodChance).toBeGreaterThan(0.5);
});

test("a crashed worker fails only its own task and is replaced", async () => {
  const before = await encoder.embedName("Pizza");

  const interrupted = encoder.embedName("Tacos");
  process.kill(logged.findLast(({ workerPid }) => workerPid).workerPid, "SIGKILL");

  await expect(interrupted).rejects.toMatchObject({ status: 503 });
  expect(await encoder.embedName("Pizza")).toEqual(before);
});

test("a model that can't load is reported and refuses cleanly", async () => {
  const broken = startEncoder("no-such-folder", log);
  onTestFinished(() => broken.close());

  await expect(broken.embedName("Pizza")).rejects.toMatchObject({ status: 503 });
  expect(logged.at(-1)).toMatchObject({
    msg: expect.stringContaining("did not load"),
    cause: expect.stringContaining("no-such-folder"),
  });
});
