import { useId, useState, type ReactNode } from "react";

type GroupProps = { title: string; note?: string; children?: ReactNode };

export function Group({ title, note, children }: GroupProps): ReactNode {
  return (
    <section aria-label={title}>
      <div className="line">
        <h2>{title}</h2>
        <small>{note}</small>
      </div>
      {children}
    </section>
  );
}

type SwitchProps = { label: string; on: boolean; onChange(on: boolean): void };

export function Switch({ label, on, onChange }: SwitchProps): ReactNode {
  return (
    <button role="switch" aria-checked={on} onClick={() => onChange(!on)}>
      {label}
    </button>
  );
}

type ChoiceProps<Value extends string> = {
  label: string;
  options: Record<Value, string>;
  value: Value;
  onChange(value: Value): void;
};

export function Choice<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  return (
    <div role="group" aria-label={label} className="buttons">
      {(Object.keys(options) as Value[]).map((option) => (
        <button key={option} aria-pressed={option === value} onClick={() => onChange(option)}>
          {options[option]}
        </button>
      ))}
    </div>
  );
}

type DialProps = {
  label: string;
  unit: string;
  range: { min: number; max: number; step: number };
  /** The part of the range that the slider covers. */
  usual?: { min: number; max: number };
  value: number;
  onChange(value: number): void;
};

export function Dial({ label, unit, range, usual, value, onChange }: DialProps): ReactNode {
  const id = useId();
  // What is being typed or dragged, which the phone has yet to report back.
  const [draft, setDraft] = useState<string | null>(null);
  const input = {
    ...range,
    value: draft ?? value,
    onBlur: () => setDraft(null),
    onChange({ target }: { target: HTMLInputElement }) {
      setDraft(target.value);
      if (target.validity.valid) onChange(target.valueAsNumber);
    },
  };
  return (
    <div className="dial">
      <label htmlFor={id}>{label}</label>
      <input type="range" aria-label={`${label} slider`} {...input} {...usual} />
      <input type="number" id={id} required {...input} />
      <small>{unit}</small>
    </div>
  );
}
