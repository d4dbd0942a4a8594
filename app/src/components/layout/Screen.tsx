import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { use, type ReactNode } from "react";
import { KeyboardAvoidingView, RefreshControl, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CARD_GAP, GUTTER, MAX_CONTENT_WIDTH } from "#constants/theme.ts";
import { useTheme } from "#contexts/ThemeProvider.tsx";
import { Header, type HeaderProps } from "../navigation/Header.tsx";
import { Fade } from "./Fade.tsx";
import { usePullToRefresh } from "./usePullToRefresh.ts";

type ScreenProps = HeaderProps & {
  /** `fixed` doesn't scroll, for a camera. `list` also leaves the gutters to a `List`. */
  body?: "scroll" | "fixed" | "list";
  /** Stays under the header, such as filters. */
  toolbar?: ReactNode;
  /** Stays at the foot, above the keyboard: the main action. */
  footer?: ReactNode;
  onRefresh?(): Promise<unknown>;
  children?: ReactNode;
};

export function Screen({
  body = "scroll",
  toolbar,
  footer,
  onRefresh,
  children,
  ...header
}: ScreenProps): ReactNode {
  const { surface } = useTheme();
  const insets = useSafeAreaInsets();
  const aboveTabs = use(BottomTabBarHeightContext) !== undefined;
  const refresh = usePullToRefresh(onRefresh);
  const frame = {
    backgroundColor: surface.ground,
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: aboveTabs ? 0 : insets.bottom,
  };

  return (
    <View style={[styles.fill, frame]}>
      <KeyboardAvoidingView behavior="padding" style={styles.column}>
        <Header {...header} />
        {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
        {body === "scroll" ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            refreshControl={refresh && <RefreshControl {...refresh} />}
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, body === "fixed" && styles.content]}>{children}</View>
        )}
        {footer ? (
          <View style={styles.footer}>
            {body !== "fixed" && <Fade />}
            {footer}
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, width: "100%", maxWidth: MAX_CONTENT_WIDTH, alignSelf: "center" },
  toolbar: { gap: 8, paddingHorizontal: GUTTER, paddingBottom: 8 },
  content: { flexGrow: 1, gap: CARD_GAP, padding: GUTTER, paddingTop: 4 },
  footer: { gap: 8, padding: GUTTER, paddingTop: 4 },
});
