import MaterialCommunityIcons from "@expo/vector-icons/MaterialCommunityIcons";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState, type ReactNode } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { useStore } from "zustand";
import { ErrorBoundary, ErrorCard, SnackbarProvider, Stack } from "#components/index.ts";
import { LocaleProvider } from "#contexts/LocaleProvider.tsx";
import { PersonProvider } from "#contexts/PersonProvider.tsx";
import { ServicesProvider, useServices } from "#contexts/ServicesProvider.tsx";
import { ThemeProvider, useTheme } from "#contexts/ThemeProvider.tsx";
import { useAuth } from "#hooks/useAuth.ts";
import { usePreferences } from "#hooks/usePreferences.ts";
import { resolveLocale } from "#i18n/index.ts";
import type { Platform } from "#platform/index.ts";
import { servicesFor, type Services } from "#services/index.ts";
import { RootStack } from "./RootStack.tsx";

type Launch = { services?: Services; error?: unknown };

export function App({ platform }: { platform: Platform }): ReactNode {
  const [{ services, error }, setLaunch] = useState<Launch>({});
  const [tries, setTries] = useState(0);

  useEffect(() => {
    Promise.all([servicesFor(platform), MaterialCommunityIcons.loadFont()])
      .then(([built]) => {
        setLaunch({ services: built });
        return built.start();
      })
      .catch((thrown: unknown) => setLaunch({ error: thrown }));
  }, [platform, tries]);

  if (services) {
    return (
      <ServicesProvider platform={platform} services={services}>
        <RunningApp />
      </ServicesProvider>
    );
  }
  // The splash screen stays up until something is drawn.
  if (!error) return null;
  return (
    <ThemeProvider choice="system">
      <LocaleProvider locale={resolveLocale(null, platform.system.languages())}>
        <Canvas>
          <Stack grow justify="center" padding={16}>
            <ErrorCard error={error} onRetry={() => setTries(tries + 1)} />
          </Stack>
        </Canvas>
      </LocaleProvider>
    </ThemeProvider>
  );
}

function RunningApp(): ReactNode {
  const { log } = useServices();
  const { theme, locale } = usePreferences();
  const { person } = useAuth();
  const timezone = useStore(log.store, ({ setup }) => setup?.timezone);
  const unit = useStore(log.store, ({ setup }) => setup?.unit);
  return (
    <ThemeProvider choice={theme}>
      <LocaleProvider locale={locale} timezone={timezone} unit={unit}>
        <Canvas>
          <ErrorBoundary>
            <SnackbarProvider>
              <PersonProvider key={person?.id}>
                <RootStack />
              </PersonProvider>
            </SnackbarProvider>
          </ErrorBoundary>
        </Canvas>
      </LocaleProvider>
    </ThemeProvider>
  );
}

function Canvas({ children }: { children: ReactNode }): ReactNode {
  const { scheme, surface } = useTheme();
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: surface.ground }}>
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
      <SafeAreaProvider>{children}</SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
