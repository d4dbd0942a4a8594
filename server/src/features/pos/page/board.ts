import {
  formatTemperature,
  groupBy,
  type DisplayedDay,
  type DisplayedReading,
  type DisplayedSession,
  type Instant,
  type Locale,
} from "@holdline/core";
import { html } from "hono/html";
import { match } from "ts-pattern";
import { WORDS, type Words } from "./words.ts";

export type Markup = ReturnType<typeof html>;
type Tone = "good" | "warn" | "bad" | "muted";
type Voice = {
  words: Words;
  time(at: Instant): string;
  temperature(reading: DisplayedReading): string;
};

const MARKS: Record<Tone, string> = { good: "✓", warn: "●", bad: "▲", muted: "–" };

/** The part of the till's page that each refresh replaces. */
export function board(day: DisplayedDay, locale: Locale): Markup {
  const { name, timezone, unit } = day.restaurant;
  const clock = new Intl.DateTimeFormat(locale, { timeStyle: "short", timeZone: timezone });
  const words = WORDS[locale];
  const voice: Voice = {
    words,
    time: (at) => clock.format(new Date(at)),
    temperature: ({ tempF, limits }) => formatTemperature(tempF, { unit, locale, limits }),
  };
  const date = new Date(day.date).toLocaleDateString(locale, {
    dateStyle: "full",
    timeZone: "UTC",
  });

  return html`
    <header>
      <div>
        <h1>${name}</h1>
        <p class="muted">${date}</p>
      </div>
      <p class="heard"><span class="muted">${words.updated}</span> <b>${voice.time(day.now)}</b></p>
    </header>
    <div class="notices">${notices(day, voice)}</div>
    ${day.readings.length > 0 ? table(day.readings, voice) : html`<p class="empty">${words.empty}</p>`}
  `;
}

function notices({ overdue, dueNow, unresolved, nextDueAt }: DisplayedDay, voice: Voice): Markup[] {
  const { words, time, temperature } = voice;
  const byArea = (sessions: DisplayedSession[]) =>
    [...groupBy(sessions, ({ areaName }) => areaName)].map(
      ([area, own]) => `${area} · ${own.map(({ dueAt }) => time(dueAt)).join(", ")}`,
    );
  const foods = unresolved.map(
    (one) => `${one.productName} · ${one.awaitsDiscard ? words.throwOut : temperature(one)}`,
  );
  return [
    overdue.length > 0
      ? notice("bad", words.overdue, byArea(overdue))
      : notice("good", words.allClear, nextDueAt ? [`${words.next} · ${time(nextDueAt)}`] : []),
    ...(dueNow.length > 0 ? [notice("warn", words.dueNow, byArea(dueNow))] : []),
    ...(foods.length > 0 ? [notice("bad", words.unresolved, foods)] : []),
  ];
}

function notice(tone: Tone, title: string, lines: string[]): Markup {
  return html`<section class="${tone}" aria-label="${title}">
    <h2>${MARKS[tone]} ${title}</h2>
    ${lines.map((line) => html`<p>${line}</p>`)}
  </section>`;
}

/** Latest first, since nobody scrolls a till. */
function table(readings: DisplayedReading[], voice: Voice): Markup {
  const { words } = voice;
  return html`<table>
    <thead>
      <tr>
        <th>${words.time}</th>
        <th>${words.product}</th>
        <th class="figure">${words.temperature}</th>
        <th>${words.result}</th>
        <th>${words.by}</th>
      </tr>
    </thead>
    <tbody>
      ${readings.map((reading) => row(reading, voice)).reverse()}
    </tbody>
  </table>`;
}

function row(reading: DisplayedReading, { words, time, temperature }: Voice): Markup {
  const [tone, result] = match(reading)
    .returnType<[Tone, string]>()
    .with({ voided: true }, () => ["muted", words.voided])
    .with({ inRange: true }, () => ["good", words.inRange])
    .with({ awaitsDiscard: true }, () => ["bad", words.throwOut])
    .with({ outcome: "resolved" }, () => ["warn", words.corrected])
    .with({ outcome: "discarded" }, () => ["warn", words.discarded])
    .with({ inRange: false }, () => ["bad", words.outOfRange])
    .exhaustive();
  return html`<tr class="${reading.voided ? "voided" : ""}">
    <td class="muted">${time(reading.capturedAt)}</td>
    <td class="name">
      <b>${reading.productName}</b> <small class="muted">${reading.areaName}</small>
      ${reading.source === "manual" && html`<mark>${words.manual}</mark>`}
    </td>
    <td class="figure ${reading.inRange ? "good" : "bad"}"><b>${temperature(reading)}</b></td>
    <td class="${tone}">${MARKS[tone]} ${result}</td>
    <td class="muted">${reading.initials}</td>
  </tr>`;
}
