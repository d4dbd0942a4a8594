import { findReading, readingDetailIn, recordsOf, type ReadingDetail } from "@holdline/core";
import { useQuery } from "@tanstack/react-query";
import { useApi } from "#hooks/useApi.ts";
import { useEntries, useSetup } from "#hooks/useLog.ts";
import { useNow } from "#hooks/useNow.ts";
import { useRecordsQuery, useToday } from "#hooks/useRecords.ts";
import { isKeptOnPhone, isWithin } from "#services/reports/localLogbook.ts";

type LoadedReading = { data: ReadingDetail | undefined; error: unknown; refetch(): unknown };

/** From the phone's own log when that has its whole story, or else from the server. */
export function useReading(id: string): LoadedReading {
  const api = useApi();
  const setup = useSetup();
  const entries = useEntries();
  const now = useNow();
  const today = useToday();
  const entry = findReading(entries, id);
  const onPhone =
    entry !== undefined && (entry.receivedAt === null || isKeptOnPhone(entry.date, today));
  const { data, error, refetch } = useQuery({
    ...useRecordsQuery("reading", id),
    queryFn: ({ signal }) => api.getReading({ params: { id }, signal }),
    enabled: !onPhone,
  });
  if (!onPhone) return { data, error, refetch };
  const records = recordsOf(entries.filter(isWithin(entry)), setup, now);
  return { data: readingDetailIn(records, id), error: null, refetch };
}
