/* eslint-disable no-empty-pattern -- Playwright reads what a fixture needs from its first parameter. */
import {
  startDevServer,
  type DevServer,
  type DevServerOptions,
} from "@holdline/dev/server/devServer.ts";
import { moveClock } from "@holdline/dev/web/devClock.ts";
import { serveWebBuild } from "@holdline/dev/web/serve.ts";
import { minutesAfter, toInstant } from "@holdline/core";
import { test as base, expect, type BrowserContextOptions } from "@playwright/test";
import { Phone } from "./Phone.ts";

export { SERIALS } from "@holdline/dev/browser/controls.ts";
export { expect, type Phone };

export type PhoneOptions = BrowserContextOptions & {
  /** Starts with the infrared thermometer paired, reading 150 °F. */
  paired?: boolean;
};

type Fixtures = {
  serverOptions: DevServerOptions;
  /** This test's own server, database and clock. */
  server: DevServer;
  phones: Phone[];
  /** Another phone with its own storage, freshly installed and launched. */
  openPhone(options?: PhoneOptions): Promise<Phone>;
  /** Time passes for the server and every phone; settles once the server's due work is done. */
  clock: { set(now: string): Promise<void>; advance(minutes: number): Promise<void> };
};

export const test = base.extend<Fixtures, { appUrl: string }>({
  serverOptions: [{}, { option: true }],

  appUrl: [
    async ({}, use) => {
      const site = await serveWebBuild();
      await use(site.url);
      site.stop();
    },
    { scope: "worker" },
  ],

  async server({ serverOptions }, use) {
    const server = await startDevServer(serverOptions);
    await use(server);
    await server.stop();
  },

  phones: ({}, use) => use([]),

  async openPhone({ browser, appUrl, server, phones }, use) {
    const pageErrors: string[] = [];
    await use(async ({ paired, ...options } = {}) => {
      const page = await browser.newPage(options);
      page.on("pageerror", (error) => pageErrors.push(error.stack ?? error.message));
      const phone = new Phone(page, `${appUrl}/?api=${server.url}${paired ? "&paired" : ""}`);
      phones.push(phone);
      await phone.launch();
      return phone;
    });
    await Promise.all(phones.map(({ page }) => page.close()));
    expect(pageErrors, "errors that no code caught").toEqual([]);
  },

  async clock({ server, phones }, use) {
    const set = (now: string): Promise<void> =>
      moveClock(
        server.url,
        phones.filter(({ running }) => running).map(({ controls }) => controls),
        toInstant(now),
      );
    await use({ set, advance: (minutes) => set(minutesAfter(server.clock.now(), minutes)) });
  },
});
