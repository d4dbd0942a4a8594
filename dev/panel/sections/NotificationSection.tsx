import type { ReactNode } from "react";
import { Group } from "../components/controls.tsx";
import type { FramedPhone } from "../phones.ts";
import { clockFace } from "../useDevTime.ts";

const SAMPLES = ["reminder", "missed", "digest"] as const;

export function NotificationSection({
  status,
  controls,
  act,
  timezone,
}: FramedPhone & { timezone: string }): ReactNode {
  const { shown, scheduled } = status.notifications;
  return (
    <Group title="Notifications" note={shown.length > 0 ? "Click one to tap it" : "None showing"}>
      {shown.toReversed().map(({ id, title, body, at, quiet }) => (
        <button key={id} className="notice" onClick={() => act(controls.tapNotification(id))}>
          <b>{title}</b>
          {body}
          <small>
            {clockFace(at, timezone)}
            {quiet && ", quiet"}
          </small>
        </button>
      ))}
      <div className="line">
        Push a sample
        <div className="buttons">
          {SAMPLES.map((kind) => (
            <button key={kind} onClick={() => act(controls.pushSample(kind))}>
              {kind}
            </button>
          ))}
        </div>
      </div>
      <details>
        <summary>{scheduled.length} scheduled on the phone</summary>
        {scheduled.map(({ id, title, at }) => (
          <p key={id} className="line">
            {title}
            <small>{clockFace(at, timezone)}</small>
          </p>
        ))}
      </details>
    </Group>
  );
}
