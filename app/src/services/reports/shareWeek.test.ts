import { playEventfulDay } from "@holdline/dev/records/eventfulDay.ts";
import { signInAgain } from "@holdline/dev/server/fixtures.ts";
import { startTestServer } from "@holdline/dev/server/testServer.ts";
import Papa from "papaparse";
import { describe, expect, test } from "vitest";
import { shareWeek } from "./shareWeek.ts";

const server = await startTestServer();
const day = await playEventfulDay(server, { name: "Café A/B", timezone: "America/Chicago" });
const week = await day.manager.api.getWeeklyReport({ query: { restaurantId: day.id } });

async function exported(kind, { report = week, locale = "en" } = {}) {
  let file;
  const share = async (name, content) => void (file = { name, content });
  await shareWeek(
    { sharePdf: share, shareCsv: share, pick: async () => null },
    report,
    kind,
    locale as "en",
  );
  return file;
}

const rowsOf = ({ content }, delimiter = ",") =>
  Papa.parse<Record<string, string>>(content as string, { header: true, delimiter }).data;

const everythingNamed = (name) => ({
  ...week,
  restaurant: { ...week.restaurant, name },
  areaNames: Object.fromEntries(Object.keys(week.areaNames).map((id) => [id, name])),
  readings: week.readings.map((reading) => ({
    ...reading,
    productName: name,
    authorName: name,
    manualNote: name,
  })),
});

describe("the CSV", () => {
  test("has one row a reading, in the restaurant's time, with what became of it", async () => {
    const file = await exported("csv");
    const rows = rowsOf(file);

    expect(file.name).toBe("temperature-log-Cafe-A-B-2027-03-01.csv");
    expect(rows).toHaveLength(8);
    expect(rows[0]).toMatchObject({
      Date: "2027-03-01",
      Time: "10:01",
      "Temp.": "-4.0",
      Minimum: "",
      Maximum: "0.0",
    });
    expect(rows[2]).toMatchObject({
      Method: "MANUAL ENTRY",
      Notes: "Battery dead · Awaiting approval",
    });
    expect(rows[3]).toMatchObject({ Result: "Out of range", "Session status": "Late" });
    expect(rows[3]?.Notes).toMatch(/^Corrected · Stop serving it.*Reheat to 165.0.*Re-temp 168.0/);
    expect(rows[5]).toMatchObject({
      Result: "Voided",
      Notes: expect.stringContaining("Aimed at the lamp"),
    });
  });

  test("in French has semicolons and decimal commas", async () => {
    const report = { ...week, restaurant: { ...week.restaurant, unit: "C" as const } };
    const [first] = rowsOf(await exported("csv", { report, locale: "fr" }), ";");
    expect(first).toMatchObject({ Produit: "Patties", "Temp.": "-20,0", Unité: "°C" });
  });

  test.each([
    ["=1+1", "'=1+1"],
    ["-2+3\nwings", "'-2+3\nwings"],
    ["@home", "'@home"],
    ['6" sub, hot; large', '6" sub, hot; large'],
  ])("keeps the name %j as text", async (name, cell) => {
    const [first] = rowsOf(await exported("csv", { report: everythingNamed(name) }));
    expect(first).toMatchObject({ Product: cell, Area: cell, "Taken by": cell });
  });
});

describe("the PDF's page", () => {
  test("keeps names as text", async () => {
    const { content } = await exported("pdf", { report: everythingNamed("<marquee>Mac & cheese") });
    expect(content).not.toContain("<marquee");
    expect(content).toContain("&#60;marquee&#62;Mac &#38; cheese");
  });

  test("keeps a reading whose session is no longer listed", async () => {
    const { content } = await exported("pdf", { report: { ...week, sessions: [] } });
    for (const { tempF } of week.readings) expect(content).toContain(Math.abs(tempF).toFixed(1));
  });

  test("tells a session inside its grace from a miss", async () => {
    server.clock.set(week.sessions.find(({ status }) => status === "due").dueAt);
    const { api } = await signInAgain(day.manager);
    const report = await api.getWeeklyReport({ query: { restaurantId: day.id } });
    expect((await exported("pdf", { report })).content).toContain(
      "2 of 5 sessions on time · 1 still open",
    );
  });

  test("of an empty week says so", async () => {
    server.clock.set(week.generatedAt);
    const report = await day.manager.api.getWeeklyReport({
      query: { restaurantId: day.id, date: "2027-01-01" },
    });
    const { content } = await exported("pdf", { report, locale: "es" });
    expect(content).toContain("No hay lecturas esta semana");
    expect(content).not.toMatch(/NaN|undefined|null/);
  });
});
