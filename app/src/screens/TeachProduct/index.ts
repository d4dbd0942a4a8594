export { FamiliarityBadge } from "./components/FamiliarityBadge.tsx";
export { TeachProductScreen, type TeachProductParams } from "./TeachProductScreen.tsx";
