import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Badge } from "#components/index.ts";
import type { IconName } from "#constants/icons.ts";
import { MARK_TONES, type Mark } from "#services/reports/marks.ts";

const ICONS: Partial<Record<Mark, IconName>> = {
  outOfRange: "alert",
  manual: "pencil",
  approved: "check",
  unsent: "cloud-upload-outline",
  timeUnverified: "clock-alert-outline",
  checkPhoto: "image-search-outline",
};

export function MarkBadges({ marks }: { marks: Mark[] }): ReactNode {
  const { t } = useTranslation("logs");
  return marks.map((mark) => (
    <Badge key={mark} label={t(`marks.${mark}`)} tone={MARK_TONES[mark]} icon={ICONS[mark]} />
  ));
}
