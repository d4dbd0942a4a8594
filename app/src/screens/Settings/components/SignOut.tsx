import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button, ConfirmSheet, useSnackbar, type IconButtonProps } from "#components/index.ts";
import { useServices } from "#contexts/ServicesProvider.tsx";
import { useAuth } from "#hooks/useAuth.ts";
import { useSyncStatus } from "#hooks/useSyncStatus.ts";

/** Hands its children the action. It asks first, except on a shared device, where a PIN undoes it. */
export function SignOut({ children }: { children(action: IconButtonProps): ReactNode }): ReactNode {
  const { t } = useTranslation("account");
  const { auth } = useServices();
  const { link } = useAuth();
  const { waiting, waitingReadings } = useSyncStatus();
  const snackbar = useSnackbar();
  const [asking, setAsking] = useState(false);

  const unsent =
    waitingReadings > 0
      ? t("signOut.unsentReadings", { count: waitingReadings })
      : t("signOut.unsentWork");
  return (
    <>
      {children(
        link
          ? {
              icon: "account-switch-outline",
              label: t("signOut.switchPerson"),
              onPress: () => auth.signOut().catch(snackbar.error),
            }
          : { icon: "logout", label: t("signOut.action"), onPress: () => setAsking(true) },
      )}
      <ConfirmSheet
        open={asking}
        title={t("signOut.question")}
        text={waiting > 0 ? `${unsent} ${t("signOut.kept")}` : t("signOut.text")}
        confirmLabel={t("signOut.action")}
        onConfirm={auth.signOut}
        onClose={() => setAsking(false)}
      />
    </>
  );
}

export function SignOutButton(): ReactNode {
  return <SignOut>{(action) => <Button {...action} variant="tinted" tone="muted" />}</SignOut>;
}
