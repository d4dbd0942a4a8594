import { readdir, writeFile } from "node:fs/promises";
import path from "node:path";

export const GALLERY = path.resolve(import.meta.dirname, "../../screenshots");

/** One page with a row for each scene. Files are named `scene.width-theme-language.png`. */
export default async function writeGallery() {
  const files = (await readdir(GALLERY)).filter((name) => name.endsWith(".png"));
  const rows = [...new Set(files.map((name) => name.split(".")[0]))].map((scene) => {
    const pictures = files
      .filter((name) => name.startsWith(`${scene}.`))
      .map((name) => `<a href="${name}"><img src="${name}" alt="${name}" loading="lazy"></a>`);
    return `<h2>${scene}</h2><p>${pictures.join("")}</p>`;
  });
  const style =
    "body{font:16px system-ui;background:#bbb}p{display:flex;gap:8px;overflow:auto}img{height:520px}";
  await writeFile(
    path.join(GALLERY, "index.html"),
    `<!doctype html><title>Holdline screens</title><style>${style}</style>${rows.join("\n")}`,
  );
}
