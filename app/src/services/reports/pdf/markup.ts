export type Markup = { html: string };
type Part = Markup | Markup[] | string | number | false | undefined;

/** A template tag. Any text that is put into it stays text. */
export function markup(template: TemplateStringsArray, ...parts: Part[]): Markup {
  return { html: String.raw({ raw: template }, ...parts.map(render)) };
}

function render(part: Part): string {
  if (part === false || part === undefined) return "";
  if (Array.isArray(part)) return part.map(render).join("");
  if (typeof part === "object") return part.html;
  return String(part).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}
