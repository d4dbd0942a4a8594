import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";
import { useSnackbar, type Action } from "#components/index.ts";
import { useApi } from "./useApi.ts";
import { useRefreshRecords } from "./useRecords.ts";

export function useApprove(readingId: string): Action {
  const { t } = useTranslation("logs");
  const api = useApi();
  const snackbar = useSnackbar();
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (id: string) => api.approveReading({ params: { id } }),
    onSuccess: () => snackbar.success(t("reading.approved")),
    onError: (error) => snackbar.error(error),
    onSettled: useRefreshRecords(),
  });
  return {
    label: t("reading.approve"),
    icon: "check",
    // A list hands this row to another reading once its own has left.
    busy: isPending && variables === readingId,
    onPress: () => mutate(readingId),
  };
}
