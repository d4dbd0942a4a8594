export function withoutAccents(text: string): string {
  return text.normalize("NFD").replace(/\p{Mark}/gu, "");
}

/** Keyboards differ in their apostrophes, and few have an œ. */
function wordsOf(text: string): string[] {
  const plain = withoutAccents(text).toLowerCase().replaceAll("œ", "oe").replace(/['’]/g, "");
  return plain.split(/[\s\p{Punctuation}]+/u);
}

/** Each typed word is somewhere in the text, whatever its letter case, accents and punctuation. */
export function matchesSearch(text: string, search: string): boolean {
  const run = wordsOf(text).join(" ");
  return wordsOf(search).every((word) => run.includes(word));
}

/** Whether people would take the two for the same name. */
export function readAlike(one: string, other: string): boolean {
  return wordsOf(one).join(" ").trim() === wordsOf(other).join(" ").trim();
}
