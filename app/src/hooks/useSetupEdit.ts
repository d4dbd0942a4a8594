import type { Api } from "#api/client.ts";
import { useServices } from "#contexts/ServicesProvider.tsx";
import { bestEffort } from "#services/oneAtATime.ts";

export type SetupEdit = <Answer>(request: (api: Api) => Promise<Answer>) => Promise<Answer>;

/** Edits on the server, then pulls, since screens show the setup that is stored on the phone. */
export function useSetupEdit(): SetupEdit {
  const { api, sync } = useServices();
  return async (request) => {
    const answer = await request(api);
    // The edit is saved. Reporting a failed pull would only have it made twice.
    await bestEffort(sync.pull());
    return answer;
  };
}
