export { NewRestaurantScreen } from "./NewRestaurantScreen.tsx";

export type NewRestaurantParams = undefined;
