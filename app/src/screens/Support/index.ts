export { useCustomerWords } from "./hooks/useCustomerWords.ts";
export { useSupportPages, useSupportRefresh } from "./hooks/useSupportPages.ts";
export type { SupportPages } from "./hooks/useSupportPages.ts";
export { SupportScreen, type SupportParams } from "./SupportScreen.tsx";
