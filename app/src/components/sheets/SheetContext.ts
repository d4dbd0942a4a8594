import { createContext } from "react";

/** Inside a sheet, tells it whether closing would lose something typed. Null elsewhere. */
export const SheetContext = createContext<((unsaved: boolean) => void) | null>(null);
