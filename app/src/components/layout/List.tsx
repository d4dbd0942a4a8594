import { FlashList, type FlashListProps } from "@shopify/flash-list";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { CARD_GAP, GUTTER, type Space } from "#constants/theme.ts";
import { usePullToRefresh } from "./usePullToRefresh.ts";

type ListProps<Item> = Pick<
  FlashListProps<Item>,
  "onEndReached" | "getItemType" | "maintainVisibleContentPosition"
> & {
  items: readonly Item[];
  keyOf(item: Item): string;
  renderItem(item: Item, index: number): ReactNode;
  gap?: Space;
  header?: ReactNode;
  footer?: ReactElement | null;
  empty?: ReactElement;
  onRefresh?(): Promise<unknown>;
};

/** A long list that mounts only what shows. It goes in a `Screen` whose body is `list`. */
export function List<Item>({
  items,
  keyOf,
  renderItem,
  gap = CARD_GAP,
  header,
  footer,
  empty,
  onRefresh,
  ...rest
}: ListProps<Item>): ReactNode {
  const refresh = usePullToRefresh(onRefresh);
  const spaced = { gap: CARD_GAP, paddingBottom: gap };
  return (
    <FlashList
      // Otherwise an item that arrives at the top is added out of sight.
      maintainVisibleContentPosition={{ disabled: true }}
      {...rest}
      {...refresh}
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item, index }) => <View style={spaced}>{renderItem(item, index)}</View>}
      ListHeaderComponent={header ? <View style={spaced}>{header}</View> : null}
      ListFooterComponent={footer}
      ListEmptyComponent={empty}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: GUTTER, paddingTop: 4 },
});
