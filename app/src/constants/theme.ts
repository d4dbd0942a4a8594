import type { TextStyle } from "react-native";

/** primary: in range, done. amber: due, manual, waiting. hot: also corrections. danger: failed, missed. */
export type Tone = "primary" | "amber" | "hot" | "cold" | "danger" | "muted";
export type Ink = Tone | "text" | "inverse";

export type Theme = {
  scheme: "light" | "dark";
  surface: { ground: string; card: string; well: string };
  /** `inverse` is for text on a fill of any other ink. */
  ink: Record<Ink, string>;
  /** A wash to put behind the ink of the same tone. */
  tint: Record<Tone, string>;
};

export const THEMES: Record<Theme["scheme"], Theme> = {
  light: {
    scheme: "light",
    surface: { ground: "#FAF6EC", card: "#F0E9DA", well: "#E6DDC9" },
    ink: {
      text: "#1A1C17",
      inverse: "#FFFDF7",
      muted: "#5B584C",
      primary: "#15603F",
      amber: "#7A5200",
      hot: "#9A4220",
      cold: "#235C78",
      danger: "#B02323",
    },
    tint: {
      muted: "#E6DDC9",
      primary: "#D0E3CE",
      amber: "#F6DFA9",
      hot: "#F6D7C0",
      cold: "#D0E1E6",
      danger: "#F8D5CD",
    },
  },
  dark: {
    scheme: "dark",
    surface: { ground: "#0D1512", card: "#17231E", well: "#22322B" },
    ink: {
      text: "#F4F1E8",
      inverse: "#0D1512",
      muted: "#A3B2A8",
      primary: "#4CC792",
      amber: "#F0C060",
      hot: "#E69B6C",
      cold: "#86C1DE",
      danger: "#FF8A80",
    },
    tint: {
      muted: "#22322B",
      primary: "#173B2C",
      amber: "#3A3118",
      hot: "#3C2A1D",
      cold: "#1A333D",
      danger: "#40211F",
    },
  },
};

export type Space = 0 | 2 | 4 | 8 | 12 | 16 | 24 | 32;

export const GUTTER = 16;
export const CARD_GAP = 12;
export const RADIUS = { xs: 4, sm: 8, md: 12, lg: 16, round: 999 };
export const TOUCH = { min: 48, main: 56, thumb: 72 };
export const MAX_CONTENT_WIDTH = 640;
export const MOTION_MS = 240;

export const TYPE = {
  temperature: { fontSize: 64, lineHeight: 72, fontWeight: "700", fontVariant: ["tabular-nums"] },
  display: { fontSize: 32, lineHeight: 40, fontWeight: "700" },
  heading: { fontSize: 26, lineHeight: 32, fontWeight: "700" },
  title: { fontSize: 22, lineHeight: 28, fontWeight: "600" },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: "600" },
  body: { fontSize: 16, lineHeight: 22, fontWeight: "400" },
  label: { fontSize: 14, lineHeight: 20, fontWeight: "500" },
  note: { fontSize: 14, lineHeight: 20, fontWeight: "400" },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: "500" },
} satisfies Record<string, TextStyle>;

export function complianceTone(percent: number | null): Tone {
  if (percent === null) return "muted";
  if (percent >= 90) return "primary";
  return percent >= 70 ? "amber" : "danger";
}
