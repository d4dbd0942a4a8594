import { useInbox } from "./useInbox.ts";
import { useMarkRead } from "./useMarkRead.ts";

/** For the chat: a message that has been read there is no longer news on the Alerts tab. */
export function useReadSupportAlerts(): void {
  const { data, refetch } = useInbox();
  useMarkRead(
    data?.filter(({ kind }) => kind === "support"),
    refetch,
  );
}
