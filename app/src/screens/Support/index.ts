export { useCustomerWords } from "./hooks/useCustomerWords.ts";
export { useSupportPages, useSupportRefresh, type SupportPages } from "./hooks/useSupportPages.ts";
export { SupportScreen, type SupportParams } from "./SupportScreen.tsx";
