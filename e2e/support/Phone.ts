import type { PhoneControls } from "@holdline/dev/browser/controls.ts";
import { expect, type FrameLocator, type Page } from "@playwright/test";
import sharp from "sharp";

type RemoteControls = {
  [Name in keyof PhoneControls]: (
    ...args: Parameters<PhoneControls[Name]>
  ) => Promise<Awaited<ReturnType<PhoneControls[Name]>>>;
};

function remoteControls(page: Page): RemoteControls {
  return new Proxy({} as RemoteControls, {
    get: (_, name: keyof PhoneControls) => (argument: unknown) =>
      page.evaluate((call) => window.phone[call.name](call.argument as never), { name, argument }),
  });
}

type Login = { email: string; password: string };

/** Through the form, in any language. */
export async function signInOn(screen: Page | FrameLocator, { email, password }: Login) {
  const passwordField = screen.locator("input[type=password]");
  await screen.locator("input[autocomplete=email]").fill(email);
  await passwordField.fill(password);
  await passwordField.press("Enter");
  await expect(passwordField).toBeHidden();
}

/** One simulated phone: `page` is its screen, and `controls` is the world around it. */
export class Phone {
  readonly controls: RemoteControls;
  running = false;

  constructor(
    readonly page: Page,
    private readonly url: string,
  ) {
    this.controls = remoteControls(page);
  }

  /** A cold start. Storage, airplane mode and the thermometer stay as they were. */
  async launch() {
    await this.quit();
    await this.page.goto(this.url);
    await this.page.waitForFunction(() => "phone" in window);
    this.running = true;
  }

  async quit() {
    this.running = false;
    await this.page.goto("about:blank");
  }

  signIn(login: Login) {
    return signInOn(this.page, login);
  }

  setTemperature(tempF: number) {
    return this.controls.setThermometer({ tempF });
  }

  setAirplaneMode(airplane: boolean) {
    return this.controls.setDials({ airplane });
  }

  /** Takes a picture's bytes or its path. */
  async pointCameraAt(picture: Uint8Array | string) {
    const jpeg = await sharp(picture)
      .rotate()
      .resize(1024, 1024, { fit: "inside" })
      .jpeg()
      .toBuffer();
    await this.controls.setDials({
      cameraView: `data:image/jpeg;base64,${jpeg.toString("base64")}`,
    });
  }

  async shownNotifications() {
    return (await this.controls.status()).notifications.shown;
  }

  /** Waits for the share sheet, and gives the latest file that it was handed. */
  async sharedDocument(kind: "pdf" | "csv") {
    const latest = async () =>
      (await this.controls.status()).shared.findLast((one) => one.kind === kind);
    await expect.poll(async () => (await latest())?.kind).toBe(kind);
    return (await latest())!;
  }
}
