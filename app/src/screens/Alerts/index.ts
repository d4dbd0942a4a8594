export { AlertsScreen } from "./AlertsScreen.tsx";

export type AlertsParams = undefined;
export { NoticeTaps } from "./NoticeTaps.tsx";
export { useUnreadCount } from "./hooks/useUnreadCount.ts";
