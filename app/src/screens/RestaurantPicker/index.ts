export { RestaurantPickerScreen } from "./RestaurantPickerScreen.tsx";

export type RestaurantPickerParams = undefined;
