import { useState, type ReactNode } from "react";
import { Choice, Group, Switch } from "./components/controls.tsx";
import { PhoneFrame } from "./components/PhoneFrame.tsx";
import { usePhones } from "./phones.ts";
import { CameraSection } from "./sections/CameraSection.tsx";
import { ClockSection } from "./sections/ClockSection.tsx";
import { DemoSection } from "./sections/DemoSection.tsx";
import { NotificationSection } from "./sections/NotificationSection.tsx";
import { PhoneSection } from "./sections/PhoneSection.tsx";
import { SharedSection } from "./sections/SharedSection.tsx";
import { ThermometerSection } from "./sections/ThermometerSection.tsx";
import type { DemoSession } from "./session.ts";

export function Panel({ session }: { session: DemoSession }): ReactNode {
  const { phones, problem } = usePhones();
  const [second, setSecond] = useState(false);
  const [chosen, setChosen] = useState("Phone 1");
  const frames = session.phoneUrls
    .slice(0, second ? 2 : 1)
    .map((url, index) => ({ url, name: `Phone ${index + 1}` }));
  const current = second ? chosen : "Phone 1";
  const phone = phones[current];

  return (
    <>
      <main className="stage">
        {frames.map(({ name, url }) => (
          <PhoneFrame key={name} name={name} url={url} controlled={second && name === current} />
        ))}
      </main>
      <aside className="panel" aria-label="Dev panel">
        <header>
          <div className="line">
            <img src="/icon.png" alt="" />
            <h1>Test kitchen</h1>
            <Switch label="Second phone" on={second} onChange={setSecond} />
          </div>
          {second && (
            <Choice
              label="The phone that these controls work"
              options={Object.fromEntries(frames.map(({ name }) => [name, name]))}
              value={current}
              onChange={setChosen}
            />
          )}
          {problem && <p role="alert">{problem}</p>}
        </header>
        <div className="scroller">
          <div className="groups">
            {phone ? (
              <>
                <SharedSection {...phone} />
                <ThermometerSection key={current} {...phone} />
                <CameraSection {...phone} />
                <PhoneSection {...phone} />
              </>
            ) : (
              <Group title="Starting the phone…" />
            )}
            <DemoSection phone={phone} />
            <ClockSection session={session} />
            {phone && <NotificationSection {...phone} timezone={session.timezone} />}
          </div>
        </div>
      </aside>
    </>
  );
}
