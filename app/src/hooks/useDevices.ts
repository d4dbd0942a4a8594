import { MINUTE_MS, type ListedDevice } from "@holdline/core";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useServices } from "#contexts/ServicesProvider.tsx";
import { useRestaurantId } from "./useAuth.ts";

export function useDevices(): UseQueryResult<Record<"shared" | "personal", ListedDevice[]>> {
  const { api } = useServices();
  const id = useRestaurantId();
  return useQuery({
    queryKey: ["devices", id],
    queryFn: () => api.listDevices({ params: { id } }),
    select: ({ devices }) => ({
      shared: devices.filter(({ linkedAt }) => linkedAt !== null),
      personal: devices.filter(({ linkedAt }) => linkedAt === null),
    }),
    refetchInterval: MINUTE_MS,
  });
}
