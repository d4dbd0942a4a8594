import { PIN_LENGTH, type SessionState } from "@holdline/core";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { EmptyCard, PinKeypad, Sheet, Text, useSnackbar } from "#components/index.ts";
import { useServices } from "#contexts/ServicesProvider.tsx";
import { useAuth, useMay } from "#hooks/useAuth.ts";
import { dotted } from "#services/reports/wording.ts";
import { OffLineForm, type OffLineDraft } from "./OffLineForm.tsx";

type OffLineProps = {
  state: SessionState;
  /** The ids of the products that start out chosen. */
  ticked: string[];
  onClose(): void;
};

export function OffLineSheet({ open, ...props }: OffLineProps & { open: boolean }): ReactNode {
  const { t } = useTranslation("temping");
  return (
    <Sheet open={open} title={t("offLine.title")} onClose={props.onClose}>
      <OffLine {...props} />
    </Sheet>
  );
}

function OffLine({ state, ticked, onClose }: OffLineProps): ReactNode {
  const { t } = useTranslation("temping");
  const { auth, log } = useServices();
  const snackbar = useSnackbar();
  const isManager = useMay("takeOffLine");
  const { link, restaurantId } = useAuth();
  const [awaitingPin, setAwaitingPin] = useState<OffLineDraft | null>(null);

  async function takeOff(draft: OffLineDraft, pin?: string): Promise<void> {
    const author = pin === undefined ? undefined : await auth.managerWithPin(pin);
    await log.record(draft, { author });
    snackbar.success(t("offLine.done", { count: draft.productIds.length }));
    onClose();
  }

  if (!isManager && link?.restaurantId !== restaurantId) {
    return (
      <EmptyCard
        icon="account-tie-outline"
        title={t("offLine.needsManager")}
        text={t("offLine.needsManagerText")}
      />
    );
  }
  if (awaitingPin) {
    const { productIds, reason, note, scope } = awaitingPin;
    const names = state.items
      .filter(({ product }) => productIds.includes(product.id))
      .map(({ product }) => product.name);
    const why = note ?? t(`offLine.reasons.${reason}`);
    return (
      <>
        <Text tone="muted">{dotted([names.join(", "), why, t(`offLine.scopes.${scope}`)])}</Text>
        <Text variant="strong" align="center">
          {t("offLine.pin")}
        </Text>
        <PinKeypad length={PIN_LENGTH} onComplete={(pin) => takeOff(awaitingPin, pin)} />
      </>
    );
  }
  return (
    <OffLineForm
      state={state}
      ticked={ticked}
      label={t(isManager ? "offLine.title" : "offLine.askManager")}
      onSubmit={isManager ? takeOff : setAwaitingPin}
    />
  );
}
