import "#platform/native/intl.ts";
import { registerRootComponent } from "expo";
import { createElement } from "react";
import { App } from "#App.tsx";
import { runInBackground } from "#platform/native/backgroundTask.ts";
import { createNativePlatform } from "#platform/native/index.ts";
import { keepClearingOldShots } from "#platform/native/oldShots.ts";
import { servicesFor } from "#services/index.ts";

// The task and the screens can run at once. One platform gives them one set of services.
const platform = createNativePlatform();

runInBackground(async () => (await servicesFor(platform)).catchUp());
keepClearingOldShots();
registerRootComponent(() => createElement(App, { platform }));
