import type { ReactNode } from "react";
import { WEBCAM } from "../../browser/controls.ts";
import { Group } from "../components/controls.tsx";
import type { FramedPhone } from "../phones.ts";
import { PICTURES } from "../pictures.ts";

/** Small enough for the phone to remember in its local storage. */
async function toDataUrl(photo: File): Promise<string> {
  const bitmap = await createImageBitmap(photo, { resizeWidth: 800, resizeQuality: "high" });
  const { width, height } = bitmap;
  const canvas = Object.assign(document.createElement("canvas"), { width, height });
  canvas.getContext("2d")?.drawImage(bitmap, 0, 0);
  return canvas.toDataURL("image/jpeg");
}

export function CameraSection({ status, controls, act }: FramedPhone): ReactNode {
  const point = (cameraView: string): Promise<void> => controls.setDials({ cameraView });
  const pointing = (view: string): { "aria-pressed": boolean; onClick(): void } => ({
    "aria-pressed": status.dials.cameraView === view,
    onClick: () => act(point(view)),
  });
  return (
    <Group title="Camera" note="What it sees">
      <div className="pictures">
        {PICTURES.map(({ id, name }) => (
          <button key={id} title={name} {...pointing(`${location.origin}/pictures/${id}`)}>
            <img src={`/pictures/${id}`} alt={name} />
          </button>
        ))}
      </div>
      <div className="buttons">
        <label className="button" aria-current={status.dials.cameraView?.startsWith("data:")}>
          Choose a photo
          <input
            type="file"
            accept="image/*"
            value=""
            onChange={({ target: { files } }) => files?.[0] && act(toDataUrl(files[0]).then(point))}
          />
        </label>
        <button {...pointing(WEBCAM)}>Webcam</button>
      </div>
    </Group>
  );
}
