import type { ReactNode } from "react";
import type { SharedDocument } from "../../browser/controls.ts";
import { Group } from "../components/controls.tsx";
import type { FramedPhone } from "../phones.ts";

/** A report opens as the page that a phone would print; the browser's Print makes the PDF. */
function open({ fileName, kind, content }: SharedDocument): void {
  const href = URL.createObjectURL(
    new Blob([content], { type: kind === "pdf" ? "text/html" : "text/csv" }),
  );
  const link = Object.assign(document.createElement("a"), { href, target: "_blank" });
  if (kind === "csv") link.download = fileName;
  link.click();
}

export function SharedSection({ status: { shared } }: FramedPhone): ReactNode {
  if (shared.length === 0) return null;
  return (
    <Group title="Share sheet" note="Click to open">
      {shared.map((file, index) => (
        <button key={index} className="notice" onClick={() => open(file)}>
          {file.fileName}
        </button>
      ))}
    </Group>
  );
}
