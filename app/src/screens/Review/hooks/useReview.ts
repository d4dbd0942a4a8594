import { SECOND_MS, type LoggedReading, type Review } from "@holdline/core";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useApi } from "#hooks/useApi.ts";
import { useAuth, useMay, useRestaurantId } from "#hooks/useAuth.ts";
import { useRecordsQuery } from "#hooks/useRecords.ts";

export type Agenda = Pick<Review, "unsigned" | "heldFacts"> & {
  toApprove: LoggedReading[];
  /** These await another manager. */
  own: LoggedReading[];
  toSignOff: number;
};

export function useReview(): UseQueryResult<Agenda> {
  const api = useApi();
  const id = useRestaurantId();
  const me = useAuth().person?.id;
  return useQuery({
    ...useRecordsQuery("review"),
    queryFn: ({ signal }) => api.getReview({ params: { id }, signal }),
    enabled: useMay("manage"),
    refetchInterval: 30 * SECOND_MS,
    select: ({ awaitingApproval, unsigned, heldFacts }) => ({
      unsigned,
      heldFacts,
      toApprove: awaitingApproval.filter(({ authorId }) => authorId !== me),
      own: awaitingApproval.filter(({ authorId }) => authorId === me),
      toSignOff: unsigned.reduce((sum, { sessions }) => sum + sessions, 0),
    }),
  });
}
