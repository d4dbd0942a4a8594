import { useState } from "react";

export type Sheets<Name> = {
  open(name: Name): void;
  close(): void;
  propsOf(name: Name): { open: boolean; onClose(): void };
};

/** For a screen with several sheets, of which one shows at a time. */
export function useSheets<Name extends string>(first?: Name): Sheets<Name> {
  const [shown, setShown] = useState(first);
  const close = () => setShown(undefined);
  return { open: setShown, close, propsOf: (name) => ({ open: shown === name, onClose: close }) };
}
