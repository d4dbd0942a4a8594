import type { ReactNode } from "react";
import { connectFrame, usePhones } from "../phones.ts";

type PhoneFrameProps = { name: string; url: string; controlled: boolean };

export function PhoneFrame({ name, url, controlled }: PhoneFrameProps): ReactNode {
  const phone = usePhones(({ phones }) => phones[name]);
  const latest = phone?.status.notifications.shown.findLast(({ quiet }) => !quiet);
  return (
    <figure className="phone" aria-current={controlled}>
      <figcaption className="line">
        <span>{name}</span>
        {phone?.status.dials.airplane ? <mark>Airplane mode</mark> : <span>Online</span>}
      </figcaption>
      <iframe ref={connectFrame} title={name} src={url} allow="camera" />
      {phone && latest && (
        <button
          key={latest.id}
          className="notice banner"
          onClick={() => phone.act(phone.controls.tapNotification(latest.id))}
        >
          <b>{latest.title}</b>
          {latest.body}
        </button>
      )}
    </figure>
  );
}
