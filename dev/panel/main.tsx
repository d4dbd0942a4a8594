import { THEMES } from "@holdline/app/src/constants/theme.ts";
import { createRoot } from "react-dom/client";
import { Panel } from "./Panel.tsx";
import type { DemoSession } from "./session.ts";

// The app's own colours, as --surface-card, --ink-text and so on.
for (const group of ["surface", "ink", "tint"] as const) {
  const dark: Record<string, string> = THEMES.dark[group];
  for (const [name, light] of Object.entries(THEMES.light[group])) {
    document.documentElement.style.setProperty(
      `--${group}-${name}`,
      `light-dark(${light}, ${dark[name]})`,
    );
  }
}

const session: DemoSession = await (await fetch("/session")).json();
createRoot(document.body).render(<Panel session={session} />);
