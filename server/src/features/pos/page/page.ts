import { hash } from "node:crypto";
import type { Locale } from "@holdline/core";
import { html, raw } from "hono/html";
import type { Markup } from "./board.ts";
import { SCRIPT } from "./script.ts";
import { STYLE } from "./style.ts";
import { WORDS } from "./words.ts";

export const PAGE_POLICY = [
  "default-src 'none'",
  "connect-src 'self'",
  `script-src 'sha256-${hash("sha256", SCRIPT, "base64")}'`,
  `style-src 'sha256-${hash("sha256", STYLE, "base64")}'`,
].join("; ");

/** Asks for the display code, then holds the board. The body's classes say which parts show. */
export function page(locale: Locale): Markup {
  const words = WORDS[locale];
  return html`<!doctype html>
    <html lang="${locale}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${words.title} · Holdline</title>
        ${raw(`<style>${STYLE}</style>`)}
      </head>
      <body>
        <main>
          <form>
            <b class="good">Holdline</b>
            <h1>${words.title}</h1>
            <label for="code">${words.code}</label>
            <input
              id="code"
              required
              autocomplete="off"
              autocapitalize="characters"
              spellcheck="false"
            />
            <p id="wrong" class="problem bad" role="alert">${words.wrongCode}</p>
            <p id="limited" class="problem bad" role="alert">${words.tooManyTries}</p>
            <p id="lost" class="problem warn" role="alert">${words.unreachable}</p>
            <p class="muted">${words.codeHint}</p>
            <button>${words.open}</button>
          </form>
          <p id="stale" class="problem" role="alert">${words.stale}</p>
          <div id="board"></div>
          <button id="change">${words.changeCode}</button>
        </main>
        ${raw(`<script>${SCRIPT}</script>`)}
      </body>
    </html>`;
}
