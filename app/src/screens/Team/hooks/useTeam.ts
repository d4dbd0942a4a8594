import type { Endpoints, ResponseOf } from "@holdline/core";
import { useQuery, useQueryClient, type UseQueryResult } from "@tanstack/react-query";
import type { Api } from "#api/client.ts";
import { useServices } from "#contexts/ServicesProvider.tsx";
import { useRestaurantId } from "#hooks/useAuth.ts";
import { bestEffort } from "#services/oneAtATime.ts";

export function useTeam(): UseQueryResult<ResponseOf<Endpoints["getTeam"]>> {
  const { api } = useServices();
  const id = useRestaurantId();
  return useQuery({ queryKey: ["team", id], queryFn: () => api.getTeam({ params: { id } }) });
}

type TeamEdit = <Answer>(
  request: (api: Api, restaurantId: string) => Promise<Answer>,
) => Promise<Answer>;

/** After each change the list reloads, and so do the PINs that this device checks offline. */
export function useTeamEdit(): TeamEdit {
  const { api, auth } = useServices();
  const client = useQueryClient();
  const id = useRestaurantId();
  return async (request) => {
    const answer = await request(api, id);
    await Promise.all([
      client.invalidateQueries({ queryKey: ["team", id] }),
      bestEffort(auth.checkIn()),
    ]);
    return answer;
  };
}
