import type { PhoneControls } from "./controls.ts";

declare global {
  interface Window {
    phone: PhoneControls;
  }
}
