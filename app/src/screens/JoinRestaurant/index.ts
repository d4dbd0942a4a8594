export { JoinRestaurantScreen } from "./JoinRestaurantScreen.tsx";

export type JoinRestaurantParams = undefined;
