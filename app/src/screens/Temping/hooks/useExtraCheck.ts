import { localDateOf } from "@holdline/core";
import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useSnackbar } from "#components/index.ts";
import { usePlatform, useServices } from "#contexts/ServicesProvider.tsx";
import { useSetup } from "#hooks/useLog.ts";

/** Opens today's unfinished extra check of an area, or starts one. */
export function useExtraCheck(): (areaId: string) => void {
  const { clock, log } = useServices();
  const { system } = usePlatform();
  const { timezone } = useSetup();
  const navigation = useNavigation();

  const open = useMutation({
    async mutationFn(areaId: string) {
      const date = localDateOf(clock.now(), timezone);
      const unfinished = log
        .sessions()
        .find(
          ({ session, submit }) =>
            !session.dueAt && !submit && session.areaId === areaId && session.date === date,
        );
      const sessionId = unfinished?.session.id ?? system.randomId();
      if (!unfinished) await log.record({ kind: "start", sessionId, areaId, date });
      navigation.navigate("Temping", { sessionId });
    },
    onError: useSnackbar().error,
    // One at a time, so that a second tap finds the check that the first one started.
    scope: { id: "extraCheck" },
  });
  return open.mutate;
}
