import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
  type BottomSheetScrollViewMethods,
} from "@gorhom/bottom-sheet";
import { memo, useEffect, useRef, useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, Pressable, StyleSheet, View } from "react-native";
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
} from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CARD_GAP, GUTTER, MAX_CONTENT_WIDTH, MOTION_MS, RADIUS } from "#constants/theme.ts";
import { useTheme } from "#contexts/ThemeProvider.tsx";
import { IconButton } from "../buttons/IconButton.tsx";
import { Banner } from "../feedback/Banner.tsx";
import { Inline } from "../layout/Stack.tsx";
import { Captioned } from "../typography/Captioned.tsx";
import { SheetContext } from "./SheetContext.ts";
import { useSystemBack } from "./useSystemBack.ts";

export type SheetProps = {
  open: boolean;
  title: string;
  caption?: string;
  onClose(): void;
  /** Leaves the screen behind it undimmed and usable, as over the live camera. */
  undimmed?: boolean;
  /** Keeps the title for screen readers alone. */
  headless?: boolean;
  children?: ReactNode;
};

const SLIDE = { duration: MOTION_MS, easing: Easing.out(Easing.cubic) };

export function SheetPanel({
  open,
  title,
  caption,
  onClose,
  undimmed,
  headless,
  children,
}: SheetProps): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const sheet = useRef<BottomSheet>(null);
  const scroller = useRef<BottomSheetScrollViewMethods>(null);
  const [unsaved, setUnsaved] = useState(false);
  const [asking, setAsking] = useState(false);
  const position = useSharedValue(-1);
  const dimming = useAnimatedStyle(() => ({
    opacity: interpolate(position.get(), [-1, 0], [0, 0.55], "clamp"),
  }));

  function requestClose(): void {
    if (!unsaved) return onClose();
    setAsking(true);
    scroller.current?.scrollTo({ y: 0 });
  }
  useSystemBack({ open, unsaved }, requestClose);

  useEffect(() => {
    if (open) return;
    Keyboard.dismiss();
    sheet.current?.forceClose();
  }, [open]);

  return (
    <View
      aria-hidden={!open}
      accessibilityViewIsModal={open && !undimmed}
      style={[StyleSheet.absoluteFill, open ? styles.passThrough : styles.inert]}
    >
      {!undimmed && (
        <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, dimming]}>
          {open && (
            <Pressable
              aria-hidden
              tabIndex={-1}
              onPress={requestClose}
              style={StyleSheet.absoluteFill}
            />
          )}
        </Animated.View>
      )}
      <View style={[styles.column, styles.passThrough]}>
        <BottomSheet
          ref={sheet}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animatedIndex={position}
          animationConfigs={SLIDE}
          backgroundComponent={Backing}
          handleComponent={Grip}
          topInset={insets.top + GUTTER}
          enablePanDownToClose={!unsaved}
          enableOverDrag={false}
          overDragResistanceFactor={0}
          keyboardBlurBehavior="restore"
          onClose={() => open && onClose()}
        >
          <BottomSheetScrollView ref={scroller} keyboardShouldPersistTaps="handled">
            <Still frozen={!open}>
              <View
                role="dialog"
                aria-label={title}
                style={[styles.content, { paddingBottom: insets.bottom + GUTTER }]}
              >
                {!headless && (
                  <Inline>
                    <Captioned title={title} caption={caption} variant="title" role="heading" />
                    <IconButton icon="close" label={t("actions.close")} onPress={requestClose} />
                  </Inline>
                )}
                {asking && (
                  <Banner
                    tone="amber"
                    title={t("form.unsaved")}
                    actions={[
                      { label: t("form.keepEditing"), onPress: () => setAsking(false) },
                      { label: t("form.leave"), onPress: onClose },
                    ]}
                  />
                )}
                <SheetContext value={setUnsaved}>{children}</SheetContext>
              </View>
            </Still>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </View>
  );
}

/** What a closing sheet showed is often gone from its owner's state already. */
const Still = memo(
  function Still({ children }: { frozen: boolean; children: ReactNode }): ReactNode {
    return children;
  },
  (_, next) => next.frozen,
);

function Backing({ style }: BottomSheetBackgroundProps): ReactNode {
  const { surface } = useTheme();
  return (
    <View
      style={[
        style,
        styles.backing,
        { backgroundColor: surface.ground, borderColor: surface.well },
      ]}
    />
  );
}

function Grip(): ReactNode {
  const { surface } = useTheme();
  return <View style={[styles.grip, { backgroundColor: surface.well }]} />;
}

const styles = StyleSheet.create({
  passThrough: { pointerEvents: "box-none" },
  inert: { pointerEvents: "none" },
  scrim: { backgroundColor: "black" },
  column: { flex: 1, width: "100%", maxWidth: MAX_CONTENT_WIDTH, alignSelf: "center" },
  backing: {
    borderTopLeftRadius: RADIUS.lg,
    borderTopRightRadius: RADIUS.lg,
    borderTopWidth: 1,
    pointerEvents: "none",
  },
  grip: {
    alignSelf: "center",
    width: 40,
    height: 4,
    marginVertical: 8,
    borderRadius: RADIUS.round,
  },
  content: { gap: CARD_GAP, paddingHorizontal: GUTTER },
});
