import { mondayOf, type LocalDate, type WeeklyReport } from "@holdline/core";
import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useSnackbar } from "#components/index.ts";
import { useFormat } from "#contexts/LocaleProvider.tsx";
import { usePlatform } from "#contexts/ServicesProvider.tsx";
import { useApi } from "#hooks/useApi.ts";
import { useRestaurantId } from "#hooks/useAuth.ts";
import { useRecordsQuery } from "#hooks/useRecords.ts";
import { shareWeek, type ExportKind } from "#services/reports/shareWeek.ts";

type Week = {
  report: UseQueryResult<WeeklyReport>;
  share: UseMutationResult<void, Error, ExportKind>;
};

export function useWeeklyReport(anyDay: LocalDate): Week {
  const api = useApi();
  const client = useQueryClient();
  const snackbar = useSnackbar();
  const { documents } = usePlatform();
  const { locale } = useFormat();
  const query = { restaurantId: useRestaurantId(), date: mondayOf(anyDay) };
  const options = {
    ...useRecordsQuery("week", query.date),
    queryFn: () => api.getWeeklyReport({ query }),
  };

  return {
    report: useQuery(options),
    share: useMutation({
      // Asked for again, as the screen may have been open since before the latest readings.
      mutationFn: async (kind: ExportKind) =>
        shareWeek(documents, await client.fetchQuery(options), kind, locale),
      onError: (error) => snackbar.error(error),
    }),
  };
}
