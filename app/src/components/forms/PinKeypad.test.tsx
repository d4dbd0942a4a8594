import { screen, userEvent } from "@testing-library/react-native";
import { renderKit } from "../test/renderKit.tsx";
import { PinKeypad } from "./PinKeypad.tsx";

async function press(...names) {
  for (const name of names) await userEvent.press(screen.getByRole("button", { name }));
}

test("hands over the corrected PIN once, and ignores keys while it is checked", async () => {
  let accept;
  const onComplete = jest.fn(() => new Promise((resolve) => (accept = resolve)));
  renderKit(<PinKeypad length={4} onComplete={onComplete} />);

  await press("0", "9", "Delete last digit", "1", "2", "3", "4", "Delete last digit", "5");

  expect(onComplete.mock.calls).toEqual([["0123"]]);
  accept();
  expect(await screen.findByLabelText("0 of 4 digits entered")).toBeOnTheScreen();
});

test("says why a PIN was refused, and starts again", async () => {
  const refusal = { reason: "rate_limited", details: { retryAfterSeconds: 30 } };
  renderKit(<PinKeypad length={2} onComplete={() => Promise.reject(refusal)} />);

  await press("1", "2");

  expect(await screen.findByText(/Try again in 30/)).toBeOnTheScreen();
  expect(screen.getByLabelText("0 of 2 digits entered")).toBeOnTheScreen();
});
