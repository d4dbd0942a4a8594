export { ReviewNotice } from "./ReviewNotice.tsx";
export { ReviewScreen, type ReviewParams } from "./ReviewScreen.tsx";
