export { FamiliarityBadge } from "./components/FamiliarityBadge.tsx";
export { TeachProductScreen } from "./TeachProductScreen.tsx";

export type TeachProductParams = { productId: string };
