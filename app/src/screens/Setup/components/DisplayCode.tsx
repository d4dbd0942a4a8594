import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  Banner,
  Button,
  CodeCard,
  ErrorBanner,
  QueryView,
  Skeleton,
  Text,
} from "#components/index.ts";
import { usePlatform } from "#contexts/ServicesProvider.tsx";
import { useApi } from "#hooks/useApi.ts";
import { useRestaurantId } from "#hooks/useAuth.ts";

export function DisplayCode(): ReactNode {
  const { t } = useTranslation(["setup", "common"]);
  const { apiUrl } = usePlatform();
  const api = useApi();
  const client = useQueryClient();
  const params = { id: useRestaurantId() };
  const [asking, setAsking] = useState(false);
  const queryKey = ["displayCode", params];
  const code = useQuery({ queryKey, queryFn: () => api.getDisplayCode({ params }) });
  const replace = useMutation({
    mutationFn: () => api.replaceDisplayCode({ params }),
    onSuccess: (replaced) => client.setQueryData(queryKey, replaced),
    onSettled: () => setAsking(false),
  });

  return (
    <>
      <Text tone="muted">{t("display.how")}</Text>
      <Text variant="strong" selectable>{`${apiUrl}/pos`}</Text>
      <QueryView query={code} skeleton={<Skeleton height={96} />}>
        {({ posDisplayCode }) => <CodeCard code={posDisplayCode} copyable />}
      </QueryView>
      <ErrorBanner error={replace.error} />
      {asking ? (
        <Banner
          title={t("display.warning")}
          actions={[
            { label: t("display.confirm"), busy: replace.isPending, onPress: replace.mutate },
            { label: t("common:actions.cancel"), onPress: () => setAsking(false) },
          ]}
        />
      ) : (
        <Button
          variant="plain"
          icon="refresh"
          label={t("display.replace")}
          onPress={() => setAsking(true)}
        />
      )}
    </>
  );
}
