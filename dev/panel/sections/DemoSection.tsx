import { useState, type ReactNode } from "react";
import { DEMO_LOGINS } from "../../demo/logins.ts";
import { Group } from "../components/controls.tsx";
import { showOutcome, type FramedPhone } from "../phones.ts";

async function resetDemo(): Promise<void> {
  const response = await fetch("/reset", { method: "POST" });
  if (!response.ok) throw new Error("The demo was not reset. The terminal says why.");
  location.reload();
}

export function DemoSection({ phone }: { phone?: FramedPhone }): ReactNode {
  const [resetting, setResetting] = useState(false);

  function reset(): void {
    if (!confirm("Erase everything on the demo's server and phones, and start afresh?")) return;
    setResetting(true);
    showOutcome(resetDemo().finally(() => setResetting(false)));
  }

  return (
    <Group title="Demo logins" note="Click a name to sign in">
      <dl>
        {DEMO_LOGINS.map(({ name, email, password, pin }) => (
          <div key={name}>
            <dt className="line">
              {phone && email && password ? (
                <button
                  className="link"
                  onClick={() => phone.act(phone.controls.signInAs({ email, password }))}
                >
                  {name}
                </button>
              ) : (
                name
              )}
              {pin && (
                <small>
                  PIN <code>{pin}</code>
                </small>
              )}
            </dt>
            {email && (
              <dd>
                <code>{email}</code> <code>{password}</code>
              </dd>
            )}
          </div>
        ))}
      </dl>
      <button className="danger" disabled={resetting} onClick={reset}>
        {resetting ? "Resetting…" : "Reset demo"}
      </button>
    </Group>
  );
}
