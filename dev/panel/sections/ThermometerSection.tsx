import { formatTemperature } from "@holdline/core";
import type { ReactNode } from "react";
import type { ThermometerDials } from "../../bluetooth/index.ts";
import { Choice, Dial, Group } from "../components/controls.tsx";
import type { FramedPhone } from "../phones.ts";

const PRESETS = { Frozen: -5, Cold: 38, Tepid: 120, Hot: 150, Reheated: 170 };
const FAULTS = { none: "Working", sensor_error: "Sensor error", stuck: "Stuck" };

export function ThermometerSection({ status, controls, act }: FramedPhone): ReactNode {
  const { tempF, battery, powered, fault } = status.thermometer;
  const set = (change: Partial<ThermometerDials>): void => act(controls.setThermometer(change));
  return (
    <Group title="Thermometer" note={formatTemperature(tempF, { unit: "C", locale: "en" })}>
      <Dial
        label="Temperature"
        unit="°F"
        range={{ min: -100, max: 700, step: 0.1 }}
        usual={{ min: -20, max: 212 }}
        value={tempF}
        onChange={(value) => set({ tempF: value })}
      />
      <div className="buttons">
        {Object.entries(PRESETS).map(([name, value]) => (
          <button key={name} aria-pressed={value === tempF} onClick={() => set({ tempF: value })}>
            {name}
          </button>
        ))}
      </div>
      <Dial
        label="Battery"
        unit="%"
        range={{ min: 0, max: 100, step: 1 }}
        value={battery}
        onChange={(value) => set({ battery: value })}
      />
      <Choice
        label="Fault"
        options={FAULTS}
        value={fault}
        onChange={(value) => set({ fault: value })}
      />
      <div className="buttons">
        <button disabled={!powered} onClick={() => act(controls.pressThermometerButton())}>
          Press its button
        </button>
        <button onClick={() => set({ powered: !powered })}>
          {powered ? "Disconnect" : "Switch back on"}
        </button>
      </div>
    </Group>
  );
}
