import { PortalProvider } from "@gorhom/portal";
import { nextSetup, sessionsOn } from "@holdline/core";
import { createSimulatedBluetooth } from "@holdline/dev/bluetooth/index.ts";
import { memoryKeychain, openSqlite } from "@holdline/dev/node/storage.ts";
import { createNavigationContainerRef, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, screen, userEvent } from "@testing-library/react-native";
import { SnackbarProvider } from "#components/index.ts";
import { renderKit } from "#components/test/renderKit.tsx";
import { ServicesProvider } from "#contexts/ServicesProvider.tsx";
import { openDatabase } from "#db/database.ts";
import { CorrectionScreen } from "#screens/Correction/index.ts";
import { SummaryScreen } from "#screens/Summary/index.ts";
import { createServices } from "#services/index.ts";
import { at, content, CREW, DATE, newId, PHONE } from "../../../../../core/src/test/kitchen.ts";
import { TempingScreen } from "../index.ts";

export { chicken, salsa } from "../../../../../core/src/test/kitchen.ts";

// The test renderer's views have no native handles, which each sheet remarks on.
const { warn } = console;
console.warn = (text, ...more) => /scrollable node handle/.test(text) || warn(text, ...more);

const Stack = createNativeStackNavigator();
const never = () => () => {};

export async function tap(name, role = "button") {
  const control = await screen.findByRole(role, { name });
  // The button under the thumb ignores its first moments.
  await act(() => jest.advanceTimersByTimeAsync(500));
  await userEvent.press(control);
}

/** A crew member's phone at 11:00, on real services and SQLite, with no signal and no thermometer. */
export async function offlineShift(products) {
  const setup = nextSetup(null, content({ products }), at("00:00"));
  const [{ id: sessionId }] = sessionsOn(setup, DATE);
  const { restaurantId } = setup;
  const signIn = {
    user: { id: CREW, name: "Ana", email: null, locale: "en", supportStaff: false },
    memberships: [{ restaurantId, restaurantName: setup.name, role: "crew" }],
    method: "pin",
    deviceId: PHONE,
  };
  const secrets = new Map([
    ["signIn", JSON.stringify(signIn)],
    ["device", JSON.stringify({ id: PHONE, deviceToken: "device" })],
  ]);
  const sqlite = openSqlite(":memory:");
  await (await openDatabase(sqlite)).use(({ restaurants }) => restaurants.saveSetup(setup));
  const platform = {
    apiUrl: "http://localhost",
    openDatabase: async () => sqlite,
    keychain: { ...memoryKeychain(secrets), clear: async () => {} },
    network: { adapter: () => Promise.reject(new Error("No signal")) },
    bluetooth: createSimulatedBluetooth([]),
    photos: { keptKeys: async () => [] },
    ui: { haptic() {}, keepAwake: never },
    system: {
      languages: () => ["en"],
      now: () => Date.parse(at("11:00")),
      random: Math.random,
      randomId: newId,
      after: never,
      onActiveChange: never,
    },
  };
  const services = await createServices(platform);
  const navigation = createNavigationContainerRef();

  return {
    log: services.log,
    setup,
    sessionId,
    navigation,
    typeIn: ({ id: productId }, tempF) =>
      services.log.record({
        kind: "reading",
        source: "manual",
        manualReason: "battery_dead",
        sessionId,
        productId,
        tempF,
      }),
    open: (...routes) =>
      renderKit(
        <ServicesProvider platform={platform} services={services}>
          <SnackbarProvider>
            <NavigationContainer ref={navigation} initialState={{ routes }}>
              <Stack.Navigator
                screenOptions={{ headerShown: false }}
                screenLayout={({ children }) => <PortalProvider>{children}</PortalProvider>}
              >
                <Stack.Screen name="Temping" component={TempingScreen} />
                <Stack.Screen name="Correction" component={CorrectionScreen} />
                <Stack.Screen name="Summary" component={SummaryScreen} />
              </Stack.Navigator>
            </NavigationContainer>
          </SnackbarProvider>
        </ServicesProvider>,
      ),
  };
}
