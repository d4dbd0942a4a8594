import { localDateOf, type LocalDate } from "@holdline/core";
import { useIsFocused } from "@react-navigation/native";
import { useQuery, useQueryClient, type QueryKey } from "@tanstack/react-query";
import { useServices } from "#contexts/ServicesProvider.tsx";
import { useApi } from "./useApi.ts";
import { useMay, useRestaurantId } from "./useAuth.ts";
import { useSetup } from "./useLog.ts";
import { useNow } from "./useNow.ts";

const RECORDS = "records";

type RecordsQuery = { queryKey: QueryKey; staleTime: number; subscribed: boolean };

/** Options for a query of the server's log. Tabs stay mounted, so it asks again on each return. */
export function useRecordsQuery(...key: unknown[]): RecordsQuery {
  return {
    queryKey: [RECORDS, useRestaurantId(), ...key],
    staleTime: 0,
    subscribed: useIsFocused(),
  };
}

/** Brings the phone's log and the queries up to date. Each shows its own failure. */
export function useRefreshRecords(): () => Promise<unknown> {
  const { sync } = useServices();
  const client = useQueryClient();
  return () => Promise.allSettled([sync.pull(), client.invalidateQueries({ queryKey: [RECORDS] })]);
}

export function useToday(): LocalDate {
  return localDateOf(useNow(), useSetup().timezone);
}

/** The day's readings whose photo doesn't look like their product. Crew aren't told. */
export function usePhotosToCheck(date: LocalDate): string[] {
  const api = useApi();
  const id = useRestaurantId();
  const { data } = useQuery({
    ...useRecordsQuery("photosToCheck", date),
    queryFn: ({ signal }) => api.listPhotosToCheck({ params: { id }, query: { date }, signal }),
    enabled: useMay("readReports"),
  });
  return data?.readingIds ?? [];
}
