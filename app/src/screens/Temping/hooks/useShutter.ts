import { useRef, useState, type Ref } from "react";
import { AppError } from "#api/AppError.ts";
import { useSnackbar, type CameraHandle } from "#components/index.ts";
import { usePlatform } from "#contexts/ServicesProvider.tsx";
import type { Picture } from "#platform/photos.ts";

export type Shutter = {
  camera: { ref: Ref<CameraHandle>; onReadyChange(ready: boolean): void };
  ready: boolean;
  busy: boolean;
  press(): Promise<void>;
};

/** Runs one use of the camera at a time, and says why if it fails. */
export function useShutter(shoot: (picture: Promise<Picture>) => Promise<unknown>): Shutter {
  const { ui } = usePlatform();
  const snackbar = useSnackbar();
  const camera = useRef<CameraHandle>(null);
  // A second tap can land before the render that disables the button.
  const pressed = useRef(false);
  const [ready, setReady] = useState(false);
  const [busy, setBusy] = useState(false);

  async function press(): Promise<void> {
    const lens = camera.current;
    if (pressed.current || !ready || !lens) return;
    pressed.current = true;
    setBusy(true);
    ui.haptic("tap");
    try {
      await shoot(lens.takePicture().catch(() => Promise.reject(new AppError("camera_failed"))));
    } catch (error) {
      ui.haptic("error");
      snackbar.error(error);
    }
    pressed.current = false;
    setBusy(false);
  }

  return { camera: { ref: camera, onReadyChange: setReady }, ready, busy, press };
}
