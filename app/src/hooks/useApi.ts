import type { Api } from "#api/client.ts";
import { useServices } from "#contexts/ServicesProvider.tsx";

export function useApi(): Api {
  return useServices().api;
}
