import { sessionsOn } from "@holdline/core";
import { act, screen, userEvent } from "@testing-library/react-native";
import { BackHandler, Platform } from "react-native";
import { chicken, offlineShift, salsa, tap } from "./test/offlineShift.tsx";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

async function enterByHand(product, degrees) {
  await tap("Manual entry");
  await tap(product.name);
  await userEvent.paste(screen.getByLabelText("Temperature"), degrees);
}

test("a failed item is discarded, the next keeps the reason, and the session can be submitted", async () => {
  const { open, log, sessionId } = await offlineShift([chicken, salsa]);
  open({ name: "Temping", params: { sessionId } });

  await enterByHand(chicken, "120");
  await tap("Battery dead", "radio");
  await tap("Save reading");
  await tap("1. Stop serving it", "checkbox");
  await tap("Discard");
  await tap("It’s thrown away");
  await tap("Continue");

  await enterByHand(salsa, "38,5");
  await tap("Save reading");
  expect(await screen.findByText("In range")).toBeOnTheScreen();
  await tap("Finish");

  expect(await screen.findByRole("button", { name: "Submit" })).toBeEnabled();
  expect(screen.getByLabelText("Corrective actions")).toHaveTextContent(/chicken120.*Discarded/);
  expect(log.store.getState().entries).toMatchObject([
    { kind: "start" },
    { tempF: 120, inRange: false },
    { kind: "step", stepIndex: 0 },
    { kind: "discard" },
    { tempF: 38.5, manualReason: "battery_dead" },
  ]);
});

test("a covered session shows what it missed once it is back in front", async () => {
  const { open, typeIn, sessionId } = await offlineShift([chicken, salsa]);
  open({ name: "Temping", params: { sessionId } });
  await tap("Finish");
  await act(() => typeIn(chicken, 150));
  expect(screen.getByText("0 of 2 done", { hidden: true })).toBeOnTheScreen();

  await tap("Keep temping");
  expect(await screen.findByText("1 of 2 done")).toBeOnTheScreen();
});

test("a session that isn't open yet offers an extra check", async () => {
  const { open, setup } = await offlineShift([chicken]);
  const [, afternoon] = sessionsOn(setup, setup.savedAt.slice(0, 10));
  open({ name: "Temping", params: { sessionId: afternoon.id } });

  await tap("Extra check");
  expect(await screen.findByText("0 items temped")).toBeOnTheScreen();
});

test("the summary counts a reading whose product has since left the area", async () => {
  const { open, log, setup, typeIn, sessionId } = await offlineShift([chicken, salsa]);
  await typeIn(chicken, 150);
  await typeIn(salsa, 38);
  log.store.setState({ setup: { ...setup, products: [chicken, { ...salsa, active: false }] } });
  open({ name: "Summary", params: { sessionId } });

  await screen.findByText("Items temped");
  expect(screen.root).toHaveTextContent(/2In range0Out of range2Manual/);
});

test("Android's back button asks before losing what was typed, and spares a covered sheet", async () => {
  const listeners = jest.spyOn(BackHandler, "addEventListener");
  const pressBack = () =>
    act(async () => listeners.mock.calls.toReversed().some(([, listener]) => listener()));
  jest.replaceProperty(Platform, "OS", "android");
  const { open, navigation, sessionId } = await offlineShift([chicken, salsa]);
  open({ name: "Temping", params: { sessionId } });
  await enterByHand(chicken, "150");
  expect(navigation.getCurrentOptions()).toMatchObject({ gestureEnabled: false });

  await act(async () => navigation.navigate("Summary", { sessionId }));
  await pressBack();
  expect(screen.getByLabelText("Temperature")).toHaveDisplayValue("150");

  await pressBack();
  await tap("Keep editing");
  expect(screen.getByLabelText("Temperature")).toHaveDisplayValue("150");
});

test("going back from a re-temp's camera leads to its corrective steps", async () => {
  const { open, typeIn, navigation, sessionId } = await offlineShift([chicken]);
  await typeIn(chicken, 120);
  open({ name: "Temping", params: { sessionId } });
  await tap("Corrective action");
  await tap("Re-temp");

  await act(async () => navigation.goBack());
  expect(screen.getByRole("checkbox", { name: "1. Stop serving it" })).toBeOnTheScreen();
});
