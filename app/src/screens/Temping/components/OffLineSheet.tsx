import {
  checkReason,
  factSchemas,
  offLineReasonSchema,
  PIN_LENGTH,
  type Fact,
  type FactDraft,
  type OffLineReason,
  type SessionState,
} from "@holdline/core";
import { useStore } from "@tanstack/react-form";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  Chip,
  EmptyCard,
  Inline,
  PinKeypad,
  saying,
  Sheet,
  SubmitButton,
  Text,
  useSchemaForm,
  useSnackbar,
} from "#components/index.ts";
import { useServices } from "#contexts/ServicesProvider.tsx";
import { useAuth, useMay } from "#hooks/useAuth.ts";
import { dotted } from "#services/reports/wording.ts";
import { noteFor, typedNoteSchema } from "../typed.ts";

type Draft = FactDraft<Fact<"off_line">>;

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
  const [awaitingPin, setAwaitingPin] = useState<Draft | null>(null);

  async function takeOff(draft: Draft, pin?: string): Promise<void> {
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

const typedSchema = factSchemas.off_line
  .pick({ productIds: true, scope: true, reason: true })
  .extend({ note: typedNoteSchema });

type OffLineFormProps = Omit<OffLineProps, "onClose"> & {
  label: string;
  onSubmit(draft: Draft): unknown;
};

function OffLineForm({ state, ticked, label, onSubmit }: OffLineFormProps): ReactNode {
  const { t } = useTranslation(["temping", "common"]);
  const form = useSchemaForm({
    schema: typedSchema.refine(
      ({ reason, note }) => !checkReason(reason, note),
      saying(t("common:form.required"), "note"),
    ),
    defaultValues: {
      productIds: ticked,
      reason: null as OffLineReason | null,
      note: "",
      scope: "session",
    },
    onSubmit: ({ note, ...rest }) =>
      onSubmit({
        kind: "off_line",
        sessionId: state.session.id,
        ...rest,
        note: noteFor(rest.reason, note),
      }),
  });
  const { productIds, reason } = useStore(form.store, ({ values }) => values);
  const toggled = (id: string) =>
    productIds.includes(id) ? productIds.filter((other) => other !== id) : [...productIds, id];

  return (
    <>
      <form.AppField name="productIds">
        {(field) => (
          <field.Custom label={t("pick.products")} hint={t("offLine.caption")}>
            <Inline wrap>
              {state.remaining.map(({ id, name }) => (
                <Chip
                  key={id}
                  role="checkbox"
                  label={name}
                  checked={productIds.includes(id)}
                  onPress={() => field.handleChange(toggled(id))}
                />
              ))}
            </Inline>
          </field.Custom>
        )}
      </form.AppField>
      <form.AppField name="reason">
        {(field) => (
          <field.Custom label={t("manual.reason")}>
            <Inline wrap>
              {offLineReasonSchema.options.map((value) => (
                <Chip
                  key={value}
                  role="radio"
                  label={t(`offLine.reasons.${value}`)}
                  checked={reason === value}
                  onPress={() => field.handleChange(value)}
                />
              ))}
            </Inline>
          </field.Custom>
        )}
      </form.AppField>
      {reason === "other" && (
        <form.AppField name="note">
          {(field) => <field.Text label={t("manual.note")} />}
        </form.AppField>
      )}
      <form.AppField name="scope">
        {(field) => (
          <field.Segmented
            label={t("offLine.scope")}
            options={typedSchema.shape.scope.options.map((value) => ({
              value,
              label: t(`offLine.scopes.${value}`),
            }))}
          />
        )}
      </form.AppField>
      <SubmitButton form={form} label={label} />
    </>
  );
}
