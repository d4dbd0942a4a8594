import { holdingOf, type Area, type Product } from "@holdline/core";
import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import {
  Button,
  ConfirmSheet,
  IconButton,
  Inline,
  Row,
  Sheet,
  useSheets,
} from "#components/index.ts";
import { HOLDING_EMBLEMS } from "#constants/icons.ts";
import { useFormat } from "#contexts/LocaleProvider.tsx";
import { useSetup } from "#hooks/useLog.ts";
import { useSetupEdit } from "#hooks/useSetupEdit.ts";
import { FamiliarityBadge } from "#screens/TeachProduct/index.ts";
import { ProductForm } from "./ProductForm.tsx";

export function ProductRow({ area, product }: { area: Area; product: Product }): ReactNode {
  const { t } = useTranslation(["setup", "common"]);
  const navigation = useNavigation();
  const format = useFormat();
  const { areas } = useSetup();
  const edit = useSetupEdit();
  const sheets = useSheets<"edit" | "remove" | "archive">();
  const params = { id: product.id };
  const alsoIn = areas.filter(
    ({ id, active, productIds }) => active && id !== area.id && productIds.includes(product.id),
  );

  return (
    <>
      <Row
        {...HOLDING_EMBLEMS[holdingOf(product)]}
        title={product.name}
        caption={format.limits(product)}
        trailing={
          <IconButton
            icon="camera-plus-outline"
            tone="primary"
            label={t("product.teach", { name: product.name })}
            onPress={() => navigation.navigate("TeachProduct", { productId: product.id })}
          />
        }
        onPress={() => sheets.open("edit")}
      >
        <FamiliarityBadge productId={product.id} />
      </Row>

      <Sheet
        {...sheets.propsOf("edit")}
        title={t("product.edit")}
        caption={
          alsoIn.length > 0
            ? t("product.alsoIn", { areas: alsoIn.map(({ name }) => name).join(", ") })
            : undefined
        }
      >
        <ProductForm
          area={area}
          product={product}
          onSave={(body) => edit((api) => api.updateProduct({ params, body })).then(sheets.close)}
        />
        <Inline>
          <Button
            grow
            compact
            variant="plain"
            tone="danger"
            label={t("product.remove")}
            onPress={() => sheets.open("remove")}
          />
          <Button
            grow
            compact
            variant="plain"
            tone="danger"
            label={t("product.archive")}
            onPress={() => sheets.open("archive")}
          />
        </Inline>
      </Sheet>
      <ConfirmSheet
        {...sheets.propsOf("remove")}
        title={t("product.removeQuestion", { name: product.name, area: area.name })}
        text={t("product.removeText")}
        confirmLabel={t("common:actions.remove")}
        onConfirm={() =>
          edit((api) => api.removeProduct({ params: { id: area.id, productId: product.id } }))
        }
      />
      <ConfirmSheet
        {...sheets.propsOf("archive")}
        title={t("archived.question", { name: product.name })}
        text={t("product.archiveText")}
        confirmLabel={t("archived.confirm")}
        onConfirm={() => edit((api) => api.updateProduct({ params, body: { active: false } }))}
      />
    </>
  );
}
