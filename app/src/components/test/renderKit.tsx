import { PortalProvider } from "@gorhom/portal";
import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { configure, render } from "@testing-library/react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";
import { LocaleProvider } from "#contexts/LocaleProvider.tsx";
import { ServicesProvider } from "#contexts/ServicesProvider.tsx";

configure({ asyncUtilTimeout: 15_000 });

const platform = { ui: { haptic() {} } };

export function renderKit(element, locale = "en") {
  const client = new QueryClient({ defaultOptions: { mutations: { gcTime: 0 } } });
  const wrapper = ({ children }) => (
    <GestureHandlerRootView>
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <ServicesProvider platform={platform} services={{}}>
          <QueryClientProvider client={client}>
            <LocaleProvider locale={locale} timezone="UTC" unit="F">
              <PortalProvider>{children}</PortalProvider>
            </LocaleProvider>
          </QueryClientProvider>
        </ServicesProvider>
      </SafeAreaInsetsContext>
    </GestureHandlerRootView>
  );
  return render(element, { wrapper });
}
