export { AlertsScreen } from "./AlertsScreen.tsx";
export { NotificationsNotice } from "./components/NotificationsNotice.tsx";
export { useReadSupportAlerts } from "./hooks/useReadSupportAlerts.ts";
export { useUnreadCount } from "./hooks/useUnreadCount.ts";
export { NoticeTaps } from "./NoticeTaps.tsx";

export type AlertsParams = { digestId?: string } | undefined;
