import { createContext } from "react";

/** Keeps a shared device from locking. Touches do so by themselves, but not those on the keyboard. */
export const InUseContext = createContext<() => void>(() => {});
