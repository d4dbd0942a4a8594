import type { StaticScreenProps } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  Badge,
  Banner,
  Button,
  ErrorBanner,
  Inline,
  LiveCamera,
  QueryView,
  Screen,
  type CameraHandle,
} from "#components/index.ts";
import { usePlatform } from "#contexts/ServicesProvider.tsx";
import { useSetup } from "#hooks/useLog.ts";
import { ExampleList } from "./components/ExampleList.tsx";
import { FamiliarityCard } from "./components/FamiliarityCard.tsx";
import { useExamples } from "./hooks/useExamples.ts";

const CAMERA_HEIGHT = 232;

export type TeachProductParams = { productId: string };

export function TeachProductScreen({ route }: StaticScreenProps<TeachProductParams>): ReactNode {
  const { productId } = route.params;
  const { t } = useTranslation("teach");
  const { ui } = usePlatform();
  const product = useSetup().products.find(({ id }) => id === productId);
  const { query, teach, remove } = useExamples(productId);
  const camera = useRef<CameraHandle>(null);
  const [cameraReady, setCameraReady] = useState(false);

  const shot = useMutation({
    async mutationFn() {
      ui.haptic("tap");
      if (camera.current) await teach(await camera.current.takePicture());
    },
  });

  return (
    <Screen
      title={t("title")}
      subtitle={product?.name}
      onRefresh={query.refetch}
      toolbar={
        <LiveCamera ref={camera} height={CAMERA_HEIGHT} onReadyChange={setCameraReady}>
          <Inline justify="center">
            <Badge label={t("aim")} icon="image-filter-center-focus" />
          </Inline>
        </LiveCamera>
      }
      footer={
        <>
          <ErrorBanner error={shot.error} />
          <Button
            label={t("takePhoto")}
            icon="camera-outline"
            disabled={!cameraReady}
            busy={shot.isPending}
            onPress={shot.mutate}
          />
        </>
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
