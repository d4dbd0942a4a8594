import { randomUUID } from "node:crypto";
import { MAX_PHOTO_BYTES, MIN_CONFIDENCE } from "@holdline/core";
import { DEMO_FOODS, EMPTY_PAN } from "@holdline/dev/demo/demoFoods.ts";
import { startDevServer } from "@holdline/dev/server/devServer.ts";
import { addMember, openKitchen, openRestaurant } from "@holdline/dev/server/fixtures.ts";
import { startTestServer } from "@holdline/dev/server/testServer.ts";
import { pino } from "pino";
import sharp from "sharp";
import { describe, expect, onTestFinished, test, vi } from "vitest";
import { MAX_EXAMPLES } from "./examples.ts";
import { DEFAULT_MODEL_FOLDER } from "./model/files.ts";
import { photosToCheck } from "./photosToCheck.ts";
import { asFile, photo, picture } from "./test/pictures.ts";

const server = await startTestServer({ modelFolder: DEFAULT_MODEL_FOLDER });

const plain = (background, width = 400, height = 300) =>
  sharp({ create: { width, height, channels: 3, background } });

async function kitchenSelling(...products) {
  const kitchen = await openKitchen(server, { areas: [{ products }] });
  const { api } = kitchen.manager;
  const about = (name) => ({ params: { id: kitchen.product(name).id } });
  const recognize = async (file) =>
    (
      await kitchen.device.api.recognize({
        file: await file,
        fields: { areaId: kitchen.area().id },
      })
    ).matches;

  return {
    ...kitchen,
    recognize,
    async offered(file) {
      const [best] = await recognize(file);
      const product = kitchen.setup.products.find((each) => each.recognitionLabel === best.label);
      return best.confidence >= MIN_CONFIDENCE ? product.name : null;
    },
    teach: async (name, file) => api.teachProduct({ ...about(name), file: await file }),
    async logAs(name, file) {
      const { photoKey } = await kitchen.device.api.uploadPhoto({ file: await file });
      return {
        ...(await kitchen.log({ productId: kitchen.product(name).id, photoKey })),
        photoKey,
      };
    },
    learned: (name) =>
      vi.waitFor(async () => {
        const known = await api.listExamples(about(name));
        expect(known.examples.map(({ standing }) => standing)).not.toContain("waiting");
        return known;
      }, 40_000),
  };
}

describe("on the first day", () => {
  test("offers each demo food by its name alone", async () => {
    const names = DEMO_FOODS.map(({ name }) => name);
    const kitchen = await kitchenSelling(...names);

    expect(await Promise.all(DEMO_FOODS.map(({ id }) => kitchen.offered(photo(id))))).toEqual(
      names,
    );
    const confidences = (await kitchen.recognize(photo("pizza"))).map((match) => match.confidence);
    expect(confidences).toHaveLength(3);
    expect(confidences).toEqual(confidences.toSorted((a, b) => b - a));
  });

  test("reads Spanish and French names, and survives the longest", async () => {
    const kitchen = await kitchenSelling("PAPAS FRITAS", "Fraises", "寿".repeat(120));

    expect(await kitchen.offered(photo("french-fries"))).toBe("PAPAS FRITAS");
    expect(await kitchen.offered(photo("strawberry"))).toBe("Fraises");
  });

  test("has no matches in an area without products", async () => {
    const { manager, area } = await openRestaurant(server, { areas: [{ products: [] }] });
    const request = { file: await photo("pizza"), fields: { areaId: area().id } };

    expect(await manager.api.recognize(request)).toEqual({ matches: [] });
  });
});

test("an area's only product is not offered for other food, an empty pan or the dark", async () => {
  const kitchen = await kitchenSelling("Chicken drumsticks");
  const sights = [
    photo("poultry-leg"),
    photo("bacon"),
    photo(EMPTY_PAN),
    asFile(plain("black").jpeg()),
  ];

  expect(await Promise.all(sights.map(kitchen.offered))).toEqual([
    "Chicken drumsticks",
    null,
    null,
    null,
  ]);
  await kitchen.teach("Chicken drumsticks", photo("poultry-leg", 1));
  await kitchen.learned("Chicken drumsticks");
  expect(await Promise.all(sights.map(kitchen.offered))).toEqual([
    "Chicken drumsticks",
    null,
    null,
    null,
  ]);
});

describe("photos", () => {
  test("may be rotated, PNG, 16-bit or greyscale", async () => {
    const kitchen = await kitchenSelling("Hamburgers", "Tacos");
    const variants = [
      picture("hamburger").rotate(270).withMetadata({ orientation: 6 }).jpeg(),
      picture("hamburger").toColourspace("rgb16").png(),
      picture("hamburger").toColourspace("b-w").jpeg(),
    ];
    for (const variant of variants)
      expect(await kitchen.offered(asFile(variant))).toBe("Hamburgers");
  });

  test("are refused when cut short, not pictures or too large", async () => {
    const kitchen = await kitchenSelling("Tacos");
    const refusals = [
      [(await photo("pizza")).slice(0, 5000), 415, "not_an_image"],
      [new Blob(["SKU,Name"]), 415, "not_an_image"],
      [new Blob([new Uint8Array(MAX_PHOTO_BYTES + 10_000)]), 413, "too_large"],
      [await asFile(plain("white", 8000, 7000).jpeg()), 413, "too_many_pixels"],
    ];
    for (const [file, status, reason] of refusals) {
      await expect(kitchen.recognize(file)).rejects.toMatchObject({ status, reason });
    }
  });
});

describe("learning", () => {
  test("a reading teaches a product whose name says nothing, until it is voided", async () => {
    const kitchen = await kitchenSelling("Item 4471", "Item 4472");
    const neighbour = await kitchenSelling("Item 4471", "Item 4472");
    expect(await kitchen.offered(photo("bacon"))).toBeNull();

    const reading = await kitchen.logAs("Item 4472", photo("bacon", 1));
    expect(await kitchen.learned("Item 4472")).toMatchObject({
      familiarity: "learning",
      thumbnailKey: reading.photoKey,
    });
    expect(await kitchen.offered(photo("bacon"))).toBe("Item 4472");
    expect(await neighbour.offered(photo("bacon"))).toBeNull();
    expect(await photosToCheck(server.db, [reading.id])).toEqual(new Set());

    await kitchen.manager.api.voidReading({ params: reading, body: { reason: "Wrong pan" } });
    expect(await kitchen.offered(photo("bacon"))).toBeNull();
  });

  test("a wrong confirmation and an empty pan are marked for the manager, and teach nothing", async () => {
    const kitchen = await kitchenSelling("Tomatoes", "Broccoli");
    for (const seed of [1, 2, 3, 4]) await kitchen.teach("Tomatoes", photo("tomato", seed));
    await kitchen.learned("Tomatoes");

    const right = await kitchen.logAs("Tomatoes", photo("tomato", 5));
    const wrong = await kitchen.logAs("Tomatoes", photo("broccoli", 1));
    const empty = await kitchen.logAs("Tomatoes", photo(EMPTY_PAN));
    const known = await kitchen.learned("Tomatoes");

    expect(await photosToCheck(server.db, [right.id, wrong.id, empty.id])).toEqual(
      new Set([wrong.id, empty.id]),
    );
    expect(known).toMatchObject({ familiarity: "well_known", exampleCount: 5 });
    expect(known.examples.filter(({ standing }) => standing === "doubtful")).toMatchObject([
      { id: wrong.id },
    ]);
    expect(await kitchen.offered(photo("broccoli"))).toBe("Broccoli");
  });

  test("a slip on a product's very first reading doesn't spoil it", async () => {
    const kitchen = await kitchenSelling("Tomatoes", "Broccoli");
    await kitchen.logAs("Tomatoes", photo("broccoli", 1));

    expect(await kitchen.learned("Tomatoes")).toMatchObject({ familiarity: "name_only" });
    expect(await kitchen.offered(photo("broccoli"))).toBe("Broccoli");
  });

  test("only the restaurant's managers teach and remove, and its crew see the thumbnail", async () => {
    const kitchen = await kitchenSelling("Tacos");
    const crew = await addMember(kitchen, "crew");
    const { manager: outsider } = await openRestaurant(server);
    const file = await photo("pizza");
    const example = await kitchen.teach("Tacos", file);
    expect(await kitchen.teach("Tacos", file)).toEqual(example);
    const { thumbnailKey } = await kitchen.learned("Tacos");

    for (const [{ api, token }, status, photoStatus] of [
      [crew, 403, 200],
      [outsider, 404, 404],
    ]) {
      await expect(api.teachProduct({ params: kitchen.product(), file })).rejects.toMatchObject({
        status,
      });
      await expect(api.listExamples({ params: kitchen.product() })).rejects.toMatchObject({
        status,
      });
      await expect(api.removeExample({ params: example })).rejects.toMatchObject({ status });
      const headers = { authorization: `Bearer ${token}` };
      expect((await fetch(`${server.url}/media/${thumbnailKey}`, { headers })).status).toBe(
        photoStatus,
      );
    }
    await expect(
      outsider.api.recognize({ file, fields: { areaId: kitchen.area().id } }),
    ).rejects.toMatchObject({ status: 404 });

    const knowledge = async () =>
      (await crew.api.listProductKnowledge({ params: kitchen })).products;
    expect(await knowledge()).toMatchObject([{ exampleCount: 1, thumbnailKey }]);
    await kitchen.manager.api.removeExample({ params: example });
    expect(await knowledge()).toMatchObject([{ familiarity: "name_only", thumbnailKey: null }]);
  });

  test("the oldest example gives way at the cap", async () => {
    const kitchen = await kitchenSelling("Bacon");
    const oldest = await kitchen.teach("Bacon", photo("bacon", 1));
    await kitchen.learned("Bacon");
    await server.db.run(
      `insert into examples (restaurant_id, product_id, photo_key, at, model, look)
       select restaurant_id, product_id, lpad(n::text, 64, '0'), at + interval '1 second', model, look
       from examples, generate_series(2, $2) n where id = $1`,
      [oldest.id, MAX_EXAMPLES],
    );

    server.clock.set("2027-03-01T10:55:00.000Z");
    const newest = await kitchen.teach("Bacon", photo("bacon", 2));
    const { examples } = await kitchen.learned("Bacon");

    expect(examples[0].id).toBe(newest.id);
    await expect
      .poll(() => server.db.rows("select from examples where id = $1", [oldest.id]))
      .toEqual([]);
  });

  test("another model's examples are embedded again, also if a stopped server had claimed them", async () => {
    const kitchen = await kitchenSelling("Item 4471");
    const { id } = await kitchen.teach("Item 4471", photo("bacon", 1));
    await kitchen.learned("Item 4471");
    await server.db.run(
      "update examples set model = 'earlier', look = 'junk', claimed_until = '2027-03-01T10:50Z' where id = $1",
      [id],
    );
    expect(await kitchen.offered(photo("bacon"))).toBeNull();

    await server.setClock("2027-03-01T10:51:00.000Z");
    await kitchen.learned("Item 4471");
    expect(await kitchen.offered(photo("bacon"))).toBe("Item 4471");
  });
});

test("without weights the server starts, says so, refuses to recognize and still logs", async () => {
  const lines = [];
  const log = pino({ level: "warn" }, { write: (line) => lines.push(line) });
  const bare = await startDevServer({ modelFolder: randomUUID(), log, now: server.clock.now() });
  onTestFinished(() => bare.stop());
  const { id, manager, area, log: logReading } = await openKitchen(bare);

  expect(lines.join()).toContain("fetch-model");
  await expect(
    manager.api.recognize({ file: await photo("pizza"), fields: { areaId: area().id } }),
  ).rejects.toMatchObject({ status: 503, reason: "recognition_unavailable" });
  expect(await manager.api.listProductKnowledge({ params: { id } })).toMatchObject({
    available: false,
  });
  expect(await logReading()).toMatchObject({ inRange: true });
});
