export { AreaForm } from "./components/AreaForm.tsx";
export { OfflineBanner } from "./components/OfflineBanner.tsx";
export { ReorderForm } from "./components/ReorderForm.tsx";
export { TimezoneField, UNIT_OPTIONS } from "./components/RestaurantForm.tsx";
export { SetupScreen } from "./SetupScreen.tsx";
export { typedNumber, typedTemperature } from "./typedValues.ts";

export type SetupParams = { addArea: true } | undefined;
