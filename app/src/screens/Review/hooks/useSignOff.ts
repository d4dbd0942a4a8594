import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useSnackbar } from "#components/index.ts";
import { useApi } from "#hooks/useApi.ts";
import { useRefreshRecords } from "#hooks/useRecords.ts";
import type { Chapter } from "#services/reports/chapters.ts";

/** Signs exactly the sessions that the manager saw. After a failure, the rest are still listed. */
export function useSignOff(): UseMutationResult<void, Error, Chapter[]> {
  const { t } = useTranslation("logs");
  const api = useApi();
  const snackbar = useSnackbar();
  return useMutation({
    async mutationFn(chapters: Chapter[]) {
      for (const { id } of chapters) await api.signOffSession({ params: { id } });
    },
    onSuccess: (_, { length }) => snackbar.success(t("signOff.done", { count: length })),
    onError: (error) => snackbar.error(error),
    onSettled: useRefreshRecords(),
  });
}
