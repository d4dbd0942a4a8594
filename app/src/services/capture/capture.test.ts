import { msBetween, RECOGNITION_PICTURE, RECOGNITION_TIMEOUT_MS } from "@holdline/core";
import { readyPhone, realTime, type NodePhone } from "@holdline/dev/node/index.ts";
import { openRestaurant } from "@holdline/dev/server/fixtures.ts";
import { startTestServer } from "@holdline/dev/server/testServer.ts";
import sharp from "sharp";
import { describe, expect, onTestFinished, test } from "vitest";
import { weighMatches } from "./recognizer.ts";

const server = await startTestServer();

async function kitchen(time = realTime(server.clock)) {
  const restaurant = await openRestaurant(server, { areas: [{ products: ["Chicken", "Fries"] }] });
  const phone = await readyPhone(restaurant.manager, { server, time });
  onTestFinished(phone.dispose);
  const [session] = await restaurant.sessions();
  const { capture, log } = phone.services;
  return {
    restaurant,
    phone,
    capture,
    subject: (name: string) => ({ sessionId: session!.id, productId: restaurant.product(name).id }),
    shoot: () => capture.take(Promise.resolve(phone.photos.takePicture())),
    readings: () => log.store.getState().entries.filter(({ kind }) => kind === "reading"),
    recognize: (picture = phone.photos.takePicture()) =>
      capture.recognize(Promise.resolve(picture), restaurant.area().id, restaurant.setup.products),
  };
}

function answerRecognize(phone: NodePhone, answer: (request: Request) => Promise<Response>) {
  phone.carrier = (request) => (request.url.endsWith("/recognize") ? answer : fetch)(request);
}

function passSeconds(seconds: number) {
  server.clock.set(new Date(Date.parse(server.clock.now()) + seconds * 1000).toISOString());
}

describe("a shot", () => {
  test("keeps the temperature and time of the tap, however long the crew take to name it", async () => {
    const { phone, restaurant, shoot, subject } = await kitchen();
    phone.thermometer.store.setState({ tempF: 140 });
    const shot = await shoot();
    phone.thermometer.store.setState({ tempF: 70 });
    passSeconds(60);

    const { id, at } = await shot.logAs(subject("Chicken"));
    await phone.services.sync.drain();

    expect(msBetween(at, server.clock.now())).toBeGreaterThanOrEqual(60_000);
    expect(await restaurant.manager.api.getReading({ params: { id } })).toMatchObject({
      tempF: 140,
      source: "probe",
      capturedAt: at,
      photoKey: expect.any(String),
      refusal: null,
    });
  });

  test("logs once, as what it was named first", async () => {
    const { shoot, subject, readings } = await kitchen();
    const shot = await shoot();
    await Promise.all([shot.logAs(subject("Chicken")), shot.logAs(subject("Fries"))]);
    await shot.logAs(subject("Fries"));
    expect(readings()).toMatchObject([{ productName: "Chicken" }]);
  });

  test("is refused when the photo comes over five seconds after the temperature", async () => {
    const { phone, capture } = await kitchen();
    async function slowCamera() {
      await expect.poll(() => phone.services.thermometer.store.getState().liveF).not.toBeNull();
      passSeconds(5.1);
      return phone.photos.takePicture();
    }
    await expect(capture.take(slowCamera())).rejects.toMatchObject({ reason: "capture_too_slow" });
    expect(await phone.photos.keptKeys()).toEqual([]);
  });

  test("is refused at a temperature that no food has", async () => {
    const { phone, shoot } = await kitchen();
    phone.thermometer.store.setState({ tempF: 520 });
    await expect(shoot()).rejects.toMatchObject({ reason: "capture_implausible" });
  });

  test("logs nothing on a full disk, and can be confirmed once there is room", async () => {
    const { phone, shoot, subject, readings } = await kitchen();
    phone.dials.setState({ diskFull: true, airplane: true });
    const shot = await shoot();
    await expect(shot.logAs(subject("Chicken"))).rejects.toMatchObject({ reason: "storage_full" });
    expect(readings()).toEqual([]);

    phone.dials.setState({ diskFull: false });
    const { photoKey } = await shot.logAs(subject("Chicken"));
    expect(await phone.photos.keptKeys()).toEqual([photoKey]);
  });

  test("frees its photo when it is abandoned, but never a reading's", async () => {
    const { phone, shoot, subject } = await kitchen();
    phone.dials.setState({ airplane: true });
    const dropped = await shoot();
    const named = await shoot();

    const [{ photoKey }] = await Promise.all([
      named.logAs(subject("Chicken")),
      named.abandon(),
      dropped.abandon(),
    ]);
    expect(await phone.photos.keptKeys()).toEqual([photoKey]);
  });
});

describe("recognition", () => {
  test("sends a small picture and names the area's products", async () => {
    const { phone, restaurant, recognize } = await kitchen();
    const fries = restaurant.product("Fries");
    const size = { width: 2000, height: 1500 };
    const large = sharp({ create: { ...size, channels: 3, background: "gold" } }).jpeg();
    let sent = new Blob();
    answerRecognize(phone, async (request) => {
      sent = (await request.formData()).get("photo") as Blob;
      return Response.json({ matches: [{ label: fries.recognitionLabel, confidence: 0.9 }] });
    });

    expect(await recognize(phone.photos.takePicture(await large.toBuffer(), size))).toEqual({
      kind: "confident",
      best: { product: fries, confidence: 0.9 },
      others: [],
    });
    const { width } = await sharp(await sent.arrayBuffer()).metadata();
    expect(width).toBe(RECOGNITION_PICTURE.longSide);
  });

  test("gives way to the list when the camera fails", async () => {
    const { restaurant, capture } = await kitchen();
    const picture = Promise.reject(new Error("The camera has closed."));
    const recognition = capture.recognize(picture, restaurant.area().id, restaurant.setup.products);
    expect(await recognition).toEqual({ kind: "unavailable" });
  });

  test("is offered from 0.6, and only when the best label is the area's", async () => {
    const { products } = (await openRestaurant(server)).setup;
    const label = products[0]!.recognitionLabel;
    const kindOf = (...matches: [string, number][]) =>
      weighMatches(
        matches.map(([label, confidence]) => ({ label, confidence })),
        products,
      ).kind;

    expect(kindOf([label, 0.6])).toBe("confident");
    expect(kindOf([label, 0.599])).toBe("unsure");
    expect(kindOf(["stranger", 0.9], [label, 0.8])).toBe("unsure");
    expect(kindOf()).toBe("unsure");
  });

  test("gives way to the list when refused or offline", async () => {
    const { phone, recognize } = await kitchen();
    answerRecognize(phone, async () =>
      Response.json({ reason: "recognition_busy", message: "Busy" }, { status: 503 }),
    );
    expect(await recognize()).toEqual({ kind: "unavailable" });

    phone.dials.setState({ airplane: true });
    expect(await recognize()).toEqual({ kind: "unavailable" });
  });

  test("gives up, and withdraws its request, after four seconds", async () => {
    const real = realTime(server.clock);
    const timers = new Map<number, () => void>();
    const after = (ms: number, run: () => void) => timers.set(ms, run) && real.after(ms, run);
    const { phone, recognize } = await kitchen({ ...real, after });
    const requests: Request[] = [];
    answerRecognize(phone, (request) => new Promise(() => requests.push(request)));

    const recognition = recognize();
    await expect.poll(() => requests).toHaveLength(1);
    timers.get(RECOGNITION_TIMEOUT_MS)!();

    expect(await recognition).toEqual({ kind: "unavailable" });
    expect(requests[0]!.signal.aborted).toBe(true);
  });

  test("remembers the thumbnails for a cold start offline", async () => {
    const { phone, restaurant, capture } = await kitchen();
    const online = await capture.thumbnailKeys(restaurant.id);
    expect(Object.keys(online)).toHaveLength(2);

    phone.dials.setState({ airplane: true });
    expect(await (await phone.launch()).capture.thumbnailKeys(restaurant.id)).toEqual(online);
  });
});
