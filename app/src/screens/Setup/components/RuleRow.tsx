import { MINUTE_MS, type CorrectiveRule } from "@holdline/core";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Row, Sheet } from "#components/index.ts";
import { RULE_EMBLEMS } from "#constants/icons.ts";
import { useFormat } from "#contexts/LocaleProvider.tsx";
import { RuleForm } from "./RuleForm.tsx";

export function RuleRow({ rule }: { rule: CorrectiveRule }): ReactNode {
  const { t } = useTranslation("setup");
  const format = useFormat();
  const [editing, setEditing] = useState(false);
  const close = () => setEditing(false);
  const title = t(`rule.titles.${rule.kind}`);
  const window = format.duration(rule.reTempWithinMin * MINUTE_MS);
  return (
    <>
      <Row
        {...RULE_EMBLEMS[rule.kind]}
        title={title}
        caption={
          rule.reheatToF === null
            ? t("rule.within", { window })
            : t("rule.targetWithin", { window, target: format.temperature(rule.reheatToF) })
        }
        onPress={() => setEditing(true)}
      />
      <Sheet open={editing} title={title} onClose={close}>
        <RuleForm rule={rule} onSaved={close} />
      </Sheet>
    </>
  );
}
