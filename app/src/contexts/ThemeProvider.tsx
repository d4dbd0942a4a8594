import { createContext, use, type ReactNode } from "react";
import { useColorScheme } from "react-native";
import { THEMES, type Theme } from "#constants/theme.ts";

const ThemeContext = createContext(THEMES.light);

type ThemeProviderProps = { choice: Theme["scheme"] | "system"; children: ReactNode };

export function ThemeProvider({ choice, children }: ThemeProviderProps): ReactNode {
  const ofDevice = useColorScheme() === "dark" ? "dark" : "light";
  return (
    <ThemeContext value={THEMES[choice === "system" ? ofDevice : choice]}>{children}</ThemeContext>
  );
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
