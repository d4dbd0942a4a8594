import type { StoreApi } from "zustand/vanilla";
import { WEBCAM, type PhoneDials } from "./controls.ts";

const LONG_SIDE = 800;
const FRAME_MS = 160;
const BARE_COUNTER = { width: 3, height: 4, colour: "#8d9296" };
const SHAKE_PX = 2;

type Scene = { source: CanvasImageSource; width: number; height: number; leave(): void };

async function pictureScene(url: string): Promise<Scene> {
  const source = await createImageBitmap(await (await fetch(url)).blob());
  return { source, width: source.width, height: source.height, leave: () => source.close() };
}

async function webcamScene(stream: MediaStream): Promise<Scene> {
  const source = Object.assign(document.createElement("video"), { srcObject: stream, muted: true });
  await source.play();
  const leave = (): void => stream.getTracks().forEach((track) => track.stop());
  return { source, width: source.videoWidth, height: source.videoHeight, leave };
}

/** A hand shakes and a sensor is noisy, so no two frames match. The server relies on that. */
function paint(context: CanvasRenderingContext2D, scene: Scene | null): void {
  const { canvas } = context;
  const subject = scene ?? BARE_COUNTER;
  const scale = LONG_SIDE / Math.max(subject.width, subject.height);
  canvas.width = subject.width * scale;
  canvas.height = subject.height * scale;
  const { width, height } = canvas;

  context.fillStyle = BARE_COUNTER.colour;
  context.fillRect(0, 0, width, height);
  const shake = (): number => -Math.random() * SHAKE_PX;
  if (scene) context.drawImage(scene.source, shake(), shake(), width + SHAKE_PX, height + SHAKE_PX);
  context.fillStyle = "#40404030";
  for (let speck = 0; speck < 40; speck++) {
    context.fillRect(Math.random() * width, Math.random() * height, 2, 2);
  }
}

/** Feeds the real expo-camera a painted stream, and gives the function that changes its subject. */
export function installCamera(dials: StoreApi<PhoneDials>): (view: string | null) => Promise<void> {
  const { mediaDevices, permissions } = navigator;
  const openWebcam = mediaDevices.getUserMedia.bind(mediaDevices);
  const queryPermission = permissions.query.bind(permissions);
  let scene: Scene | null = null;
  let filming = 0;

  permissions.query = async (descriptor) =>
    descriptor.name === "camera"
      ? ({ state: dials.getState().cameraAllowed ? "granted" : "denied" } as PermissionStatus)
      : queryPermission(descriptor);

  mediaDevices.getUserMedia = async () => {
    if (!dials.getState().cameraAllowed)
      throw new DOMException("Permission denied", "NotAllowedError");
    const canvas = document.createElement("canvas");
    const context = canvas.getContext("2d", { alpha: false });
    const stream = canvas.captureStream();
    const [track] = stream.getTracks();
    if (!context || !track) throw new Error("This browser cannot film a canvas");
    // expo-camera mirrors any camera that doesn't say that it faces away.
    track.getSettings = () => ({
      width: canvas.width,
      height: canvas.height,
      facingMode: "environment",
    });

    filming++;
    (function film(): void {
      paint(context, scene);
      if (track.readyState === "live") setTimeout(film, FRAME_MS);
      else filming--;
    })();
    return stream;
  };

  return async (view) => {
    const previous = scene;
    if (view === WEBCAM) scene = await webcamScene(await openWebcam({ video: true }));
    else scene = view === null ? null : await pictureScene(view);
    previous?.leave();
    // A capture that follows must not get a frame of the previous subject.
    if (filming > 0) await new Promise((resolve) => setTimeout(resolve, 2 * FRAME_MS));
  };
}
