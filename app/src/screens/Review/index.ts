export { ReviewScreen } from "./ReviewScreen.tsx";

export type ReviewParams = undefined;
