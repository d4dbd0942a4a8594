import { useIsFocused } from "@react-navigation/native";
import { CameraView, useCameraPermissions } from "expo-camera";
import {
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactNode,
  type Ref,
} from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { RADIUS } from "#constants/theme.ts";
import { usePlatform } from "#contexts/ServicesProvider.tsx";
import { useTheme } from "#contexts/ThemeProvider.tsx";
import type { Picture } from "#platform/photos.ts";
import { EmptyCard } from "../feedback/EmptyCard.tsx";

export type CameraHandle = { takePicture(): Promise<Picture> };

type LiveCameraProps = {
  ref: Ref<CameraHandle>;
  /** True while a picture can be taken. */
  onReadyChange(ready: boolean): void;
  /** It fills the room that is left unless it has a height. */
  height?: number;
  /** Drawn over the picture. */
  children?: ReactNode;
};

export function LiveCamera({ height, children, ...preview }: LiveCameraProps): ReactNode {
  const { t } = useTranslation();
  const { system } = usePlatform();
  const { surface } = useTheme();
  const [permission, request, recheck] = useCameraPermissions({ request: true });
  const [failed, setFailed] = useState(false);
  // A phone runs one preview at a time, so a covered screen lets go of the camera.
  const focused = useIsFocused();

  useEffect(() => system.onActiveChange((active) => active && void recheck()), [system, recheck]);

  if (permission && !permission.granted) {
    return (
      <EmptyCard
        icon="camera-off-outline"
        tone="amber"
        title={t("camera.denied")}
        text={t("camera.why")}
        action={
          permission.status === "undetermined"
            ? { label: t("camera.allow"), onPress: request }
            : { label: t("actions.openSettings"), onPress: () => system.openSettings() }
        }
      />
    );
  }
  if (failed) {
    const action = { label: t("actions.retry"), onPress: () => setFailed(false) };
    return (
      <EmptyCard
        icon="camera-off-outline"
        tone="danger"
        title={t("camera.failed")}
        action={action}
      />
    );
  }
  return (
    <View
      style={[styles.frame, height ? { height } : styles.fill, { backgroundColor: surface.card }]}
    >
      {permission && focused && <Preview {...preview} onFail={() => setFailed(true)} />}
      <View style={styles.overlay}>{children}</View>
    </View>
  );
}

type PreviewProps = Pick<LiveCameraProps, "ref" | "onReadyChange"> & { onFail(): void };

function Preview({ ref, onReadyChange, onFail }: PreviewProps): ReactNode {
  const camera = useRef<CameraView>(null);
  const reportGone = useEffectEvent(() => onReadyChange(false));
  useEffect(() => () => reportGone(), []);

  useImperativeHandle(ref, () => ({
    async takePicture() {
      if (camera.current === null) throw new Error("The camera has closed.");
      const { uri, width, height } = await camera.current.takePictureAsync({
        imageType: "jpg",
        quality: 0.85,
        shutterSound: false,
      });
      return { uri, width, height };
    },
  }));

  return (
    <CameraView
      ref={camera}
      facing="back"
      animateShutter={false}
      onCameraReady={() => onReadyChange(true)}
      onMountError={onFail}
      style={StyleSheet.absoluteFill}
    />
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADIUS.lg, overflow: "hidden" },
  fill: { flex: 1 },
  overlay: { flex: 1, justifyContent: "space-between", padding: 12 },
});
