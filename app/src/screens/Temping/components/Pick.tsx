import type { Product } from "@holdline/core";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Degrees, IconButton, Inline, Photo, Stack, useSnackbar } from "#components/index.ts";
import type { ThumbnailKeys } from "../hooks/useThumbnailKeys.ts";
import type { PickStep } from "../steps.ts";
import { Matches } from "./Matches.tsx";
import { ProductGrid } from "./ProductGrid.tsx";

type PickProps = {
  step: PickStep;
  thumbnails: ThumbnailKeys;
  /** If it rejects, the capture stays up to be confirmed again. */
  onPick(product: Product): Promise<void>;
  onDrop(): void;
};

export function Pick({ step, thumbnails, onPick, onDrop }: PickProps): ReactNode {
  const { t } = useTranslation("temping");
  const snackbar = useSnackbar();
  const { shot, choices, recognition } = step;
  const pick = (product: Product) => onPick(product).catch(snackbar.error);

  return (
    <>
      <Inline>
        <Photo source={{ uri: shot.picture.uri }} size={56} />
        <Stack grow align="center">
          <Degrees tempF={shot.tempF} />
        </Stack>
        <IconButton icon="close" label={t("pick.retake")} onPress={onDrop} />
      </Inline>
      <ProductGrid choices={choices} thumbnails={thumbnails} onPick={pick} />
      <Matches recognition={recognition} choices={choices} onPick={pick} />
    </>
  );
}
