import type { Product } from "@holdline/core";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, StyleSheet, useWindowDimensions, View } from "react-native";
import { ScrollView } from "react-native-gesture-handler";
import { pressable } from "#components/buttons/pressable.ts";
import { IconTile, SearchField, Text } from "#components/index.ts";
import { RADIUS } from "#constants/theme.ts";
import { useTheme } from "#contexts/ThemeProvider.tsx";
import { matchesSearch } from "#i18n/search.ts";
import type { ThumbnailKeys } from "../hooks/useThumbnailKeys.ts";
import type { Choice } from "../steps.ts";
import { Thumbnail } from "./Thumbnail.tsx";

type ProductGridProps = {
  choices: Choice[];
  thumbnails: ThumbnailKeys;
  onPick(product: Product): void;
};

const SEARCH_FROM = 11;
const PHOTO = 40;
const ROW_HEIGHT = PHOTO + 24;
/** The screen's header, and what a sheet holds besides the grid. */
const OTHER_CONTENT = 440;
const LARGE_TYPE = 1.3;

export function ProductGrid({ choices, thumbnails, onPick }: ProductGridProps): ReactNode {
  const { t } = useTranslation("temping");
  const { surface } = useTheme();
  const { height, fontScale } = useWindowDimensions();
  const [query, setQuery] = useState("");
  const searchable = choices.length >= SEARCH_FROM;
  const found = choices.filter(({ product }) => matchesSearch(product.name, query));

  // Half a row shows that there is more below.
  const rows = Math.floor((height - OTHER_CONTENT) / ROW_HEIGHT) - Number(searchable);
  const room = (Math.max(rows, 2) + 0.5) * ROW_HEIGHT;

  return (
    <>
      {searchable && <SearchField label={t("pick.search")} value={query} onChange={setQuery} />}
      <ScrollView
        role="group"
        aria-label={t("pick.products")}
        nestedScrollEnabled
        keyboardShouldPersistTaps="handled"
        style={[styles.grid, searchable ? { height: room } : { maxHeight: room }]}
        contentContainerStyle={styles.cells}
      >
        {found.map(({ product, temped }) => (
          <View key={product.id} style={[styles.cell, fontScale > LARGE_TYPE && styles.wide]}>
            <Pressable
              role="button"
              aria-label={temped ? `${product.name}, ${t("pick.temped")}` : product.name}
              onPress={() => onPick(product)}
              style={pressable([styles.tile, { backgroundColor: surface.card }])}
            >
              {temped ? (
                <IconTile icon="check" size={PHOTO} />
              ) : (
                <Thumbnail photoKey={thumbnails.get(product.id)} size={PHOTO} />
              )}
              <Text variant="label" tone={temped ? "muted" : "text"}>
                {product.name}
              </Text>
            </Pressable>
          </View>
        ))}
        {found.length === 0 && (
          <View style={[styles.cell, styles.wide]}>
            <Text tone="muted" align="center">
              {t("pick.noResults", { query })}
            </Text>
          </View>
        )}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexGrow: 0, margin: -4 },
  cells: { flexDirection: "row", flexWrap: "wrap" },
  cell: { width: "50%", padding: 4 },
  wide: { width: "100%" },
  tile: {
    flexGrow: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 8,
    padding: 8,
    borderRadius: RADIUS.lg,
  },
});
