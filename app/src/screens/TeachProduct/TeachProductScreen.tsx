import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Badge, Banner, Button, Inline, LiveCamera, QueryView, Screen } from "#components/index.ts";
import { useSetup } from "#hooks/useLog.ts";
import type { ScreenProps } from "#routes.ts";
import { useShutter } from "#screens/Temping/index.ts";
import { ExampleList } from "./components/ExampleList.tsx";
import { FamiliarityCard } from "./components/FamiliarityCard.tsx";
import { useExamples } from "./hooks/useExamples.ts";
import type { TeachProductParams } from "./index.ts";

const CAMERA_HEIGHT = 232;

export function TeachProductScreen({ route }: ScreenProps<TeachProductParams>): ReactNode {
  const { productId } = route.params;
  const { t } = useTranslation("teach");
  const product = useSetup().products.find(({ id }) => id === productId);
  const { query, teach, remove } = useExamples(productId);
  const shutter = useShutter((picture) => picture.then(teach));

  return (
    <Screen
      title={t("title")}
      subtitle={product?.name}
      onRefresh={query.refetch}
      toolbar={
        <LiveCamera {...shutter.camera} height={CAMERA_HEIGHT}>
          <Inline justify="center">
            <Badge label={t("aim")} icon="image-filter-center-focus" />
          </Inline>
        </LiveCamera>
      }
      footer={
        <Button
          label={t("takePhoto")}
          icon="camera-outline"
          disabled={!shutter.ready}
          busy={shutter.busy}
          onPress={shutter.press}
        />
      }
    >
      <QueryView query={query}>
        {(known) => (
          <>
            {known.available ? (
              <FamiliarityCard {...known} />
            ) : (
              <Banner title={t("off.title")} text={t("off.text")} />
            )}
            <ExampleList examples={known.examples} onRemove={remove} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
