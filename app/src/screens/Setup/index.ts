export { AreaForm } from "./components/AreaForm.tsx";
export { HoldingField } from "./components/HoldingField.tsx";
export { OfflineBanner } from "./components/OfflineBanner.tsx";
export { ReorderForm } from "./components/ReorderForm.tsx";
export { UNIT_OPTIONS } from "./components/RestaurantForm.tsx";
export { TimezoneField } from "./components/TimezoneField.tsx";
export { SetupScreen } from "./SetupScreen.tsx";
export { countryOf } from "./timezones.ts";
export { typedNumber, unusedName } from "./typedValues.ts";

export type SetupParams = { addArea: true } | undefined;
