import { App } from "@holdline/app/src/App.tsx";
import { expose, windowEndpoint } from "comlink";
import { registerRootComponent } from "expo";
import { createBrowserPhone } from "./browser/phone.ts";
import "./browser/textInputState.ts";

void createBrowserPhone().then(({ platform, controls }) => {
  // Tests reach the controls through the page, and the panel through the phone's frame.
  window.phone = controls;
  if (window.parent !== window) {
    expose(controls, windowEndpoint(window.parent), [/^http:\/\/localhost:\d+$/]);
  }
  registerRootComponent(() => <App platform={platform} />);
});
