import type { ReactNode } from "react";
import { Choice, Group, Switch } from "../components/controls.tsx";
import type { FramedPhone } from "../phones.ts";

const BLUETOOTH = { on: "On", off: "Off", denied: "Denied", unsupported: "None" };

export function PhoneSection({ status, controls, act }: FramedPhone): ReactNode {
  const dial = (name: "airplane" | "cameraAllowed" | "diskFull", label: string): ReactNode => (
    <Switch
      label={label}
      on={status.dials[name]}
      onChange={(on) => act(controls.setDials({ [name]: on }))}
    />
  );
  return (
    <Group title="Phone">
      <div className="switches">
        {dial("airplane", "Airplane mode")}
        {dial("diskFull", "Storage full")}
        {dial("cameraAllowed", "Camera access")}
        <Switch
          label="Notifications"
          on={status.notifications.permission === "granted"}
          onChange={(on) => act(controls.setNotificationPermission(on ? "granted" : "denied"))}
        />
      </div>
      <div className="line">
        Bluetooth
        <Choice
          label="Bluetooth"
          options={BLUETOOTH}
          value={status.bluetooth}
          onChange={(state) => act(controls.setBluetooth(state))}
        />
      </div>
    </Group>
  );
}
