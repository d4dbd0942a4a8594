import { setStringAsync } from "expo-clipboard";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { IconButton } from "../buttons/IconButton.tsx";
import { useSnackbar } from "../feedback/Snackbar.tsx";
import { Card } from "../layout/Card.tsx";
import { Inline } from "../layout/Stack.tsx";
import { Text } from "./Text.tsx";

/** A code to read out or pass on, in groups of four. */
export function CodeCard({ code, copyable }: { code: string; copyable?: boolean }): ReactNode {
  const { t } = useTranslation();
  const snackbar = useSnackbar();
  const copy = () =>
    setStringAsync(code).then((copied) => copied && snackbar.success(t("copied")), snackbar.error);
  return (
    <Card tone="primary" padding={24}>
      <Inline justify={copyable ? "between" : "center"}>
        <Text variant="display" tone="primary" tabular selectable>
          {code.replace(/.{4}(?=.)/g, "$& ")}
        </Text>
        {copyable && <IconButton icon="content-copy" label={t("actions.copy")} onPress={copy} />}
      </Inline>
    </Card>
  );
}
