export { TeachProductScreen } from "./TeachProductScreen.tsx";

export type TeachProductParams = { productId: string };
