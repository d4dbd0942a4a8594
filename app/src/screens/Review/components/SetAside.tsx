import { groupBy, type SetAsideFact } from "@holdline/core";
import { useMutation, useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  EmptyCard,
  List,
  QueryView,
  Row,
  Section,
  Text,
  useSnackbar,
} from "#components/index.ts";
import { useErrorText, useFormat } from "#contexts/LocaleProvider.tsx";
import { useApi } from "#hooks/useApi.ts";
import { useRestaurantId } from "#hooks/useAuth.ts";
import { useSetup } from "#hooks/useLog.ts";
import { useRecordsQuery, useRefreshRecords, useToday } from "#hooks/useRecords.ts";
import { dotted, momentText } from "#services/reports/wording.ts";

/** One device's held facts depend on each other, so they are accepted together. */
function bundleOf({ standing, fact }: SetAsideFact): string {
  return standing === "held" ? (fact.deviceId ?? fact.authorId) : standing;
}

export function SetAside(): ReactNode {
  const { t } = useTranslation("logs");
  const api = useApi();
  const id = useRestaurantId();
  const refresh = useRefreshRecords();
  const query = useQuery({
    ...useRecordsQuery("setAside"),
    queryFn: ({ signal }) => api.listSetAside({ params: { id }, signal }),
  });

  return (
    <QueryView query={query} inset>
      {({ facts }) => (
        <List
          items={[...groupBy(facts, bundleOf).values()].flatMap((bundle) =>
            bundle.map((item) => ({ item, bundle })),
          )}
          keyOf={({ item }) => item.fact.id}
          renderItem={({ item, bundle }) => (
            <>
              {item === bundle[0] && (
                <Section
                  title={t(`setAside.${item.standing}`)}
                  caption={t(`setAside.${item.standing}Text`)}
                />
              )}
              <FactRow item={item} />
              {item === bundle.at(-1) && item.standing === "held" && (
                <AcceptButton bundle={bundle} />
              )}
            </>
          )}
          onRefresh={refresh}
          empty={
            <EmptyCard
              icon="tray-remove"
              title={t("setAside.empty")}
              text={t("setAside.emptyText")}
            />
          }
        />
      )}
    </QueryView>
  );
}

function FactRow({ item }: { item: SetAsideFact }): ReactNode {
  const { t } = useTranslation("logs");
  const format = useFormat();
  const errorText = useErrorText();
  const { products } = useSetup();
  const { fact, standing, reason, authorName, deviceName } = item;
  const reading = fact.kind === "reading" ? fact : undefined;
  return (
    <Row
      title={
        products.find(({ id }) => id === reading?.productId)?.name ??
        t(`setAside.kinds.${fact.kind}`)
      }
      caption={dotted([authorName, deviceName])}
      value={reading && format.temperature(reading.tempF)}
      detail={momentText(fact.at, useToday(), format)}
    >
      <Text variant="note" tone={standing === "held" ? "amber" : "danger"}>
        {errorText({ reason })}
      </Text>
    </Row>
  );
}

function AcceptButton({ bundle }: { bundle: SetAsideFact[] }): ReactNode {
  const { t } = useTranslation("logs");
  const api = useApi();
  const id = useRestaurantId();
  const snackbar = useSnackbar();
  const { mutate, isPending } = useMutation({
    mutationFn: (factIds: string[]) => api.acceptHeld({ params: { id }, body: { factIds } }),
    onSuccess: () => snackbar.success(t("setAside.accepted")),
    onError: (error) => snackbar.error(error),
    onSettled: useRefreshRecords(),
  });
  return (
    <Button
      label={t("setAside.accept", { count: bundle.length })}
      busy={isPending}
      onPress={() => mutate(bundle.map(({ fact }) => fact.id))}
    />
  );
}
