import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, ConfirmSheet } from "#components/index.ts";
import { useServices } from "#contexts/ServicesProvider.tsx";
import { useSetup } from "#hooks/useLog.ts";

export function LeaveButton({ userId }: { userId: string }): ReactNode {
  const { t } = useTranslation("account");
  const { api, auth } = useServices();
  const { restaurantId: id, name } = useSetup();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button
        variant="plain"
        tone="danger"
        label={t("settings.leave")}
        onPress={() => setAsking(true)}
      />
      <ConfirmSheet
        open={asking}
        title={t("settings.leaveQuestion", { name })}
        text={t("settings.leaveText")}
        confirmLabel={t("settings.leave")}
        onConfirm={() => api.removeMember({ params: { id, userId } }).then(auth.refresh)}
        onClose={() => setAsking(false)}
      />
    </>
  );
}
