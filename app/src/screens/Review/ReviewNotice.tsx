import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Banner } from "#components/index.ts";
import { useMay } from "#hooks/useAuth.ts";
import { useToday } from "#hooks/useRecords.ts";
import { dotted } from "#services/reports/wording.ts";
import { useReview } from "./hooks/useReview.ts";

/** For a manager's Home. Today's sign-offs can wait for the end of the day, so alone they don't raise it. */
export function ReviewNotice(): ReactNode {
  const { t } = useTranslation("logs");
  const navigation = useNavigation();
  const today = useToday();
  const mayManage = useMay("manage");
  const { data } = useReview();
  if (!mayManage || !data) return null;

  const { toApprove, heldFacts, toSignOff, unsigned } = data;
  const text = dotted([
    toApprove.length > 0 && t("review.toApprove", { count: toApprove.length }),
    heldFacts > 0 && t("review.toAccept", { count: heldFacts }),
    unsigned.some(({ date }) => date < today) && t("review.toSignOff", { count: toSignOff }),
  ]);
  if (!text) return null;
  return (
    <Banner
      icon="clipboard-check-outline"
      title={t("review.notice")}
      text={text}
      onPress={() => navigation.navigate("Review")}
    />
  );
}
