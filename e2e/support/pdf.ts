import type { Page } from "@playwright/test";
import { getDocumentProxy, getResolvedPDFJS } from "unpdf";

const wordsOf = (items) =>
  items
    .map(({ str }) => str)
    .join(" ")
    .replace(/\s+/g, " ")
    .trim();

/** Has Chromium print the HTML, and reads the PDF's pages back. */
export async function printPdf(printer: Page, html: string) {
  await printer.setContent(html);
  const pdf = await getDocumentProxy(new Uint8Array(await printer.pdf()));
  return Promise.all(
    Array.from({ length: pdf.numPages }, async (_, index) => {
      const page = await pdf.getPage(index + 1);
      const items = (await page.getTextContent()).items.filter((item) => "str" in item);
      return {
        text: wordsOf(items),
        /** The words that are printed over a fill of this colour. */
        async textOn(colour: string) {
          const boxes = await boxesFilledWith(page, colour);
          return wordsOf(
            items.filter(({ transform: [, , , , x, y] }) =>
              boxes.some(
                ([left, bottom, right, top]) => x >= left && x <= right && y >= bottom && y <= top,
              ),
            ),
          );
        },
      };
    }),
  );
}

async function boxesFilledWith(page, colour: string) {
  const { OPS, Util } = await getResolvedPDFJS();
  const { fnArray, argsArray } = await page.getOperatorList();
  const boxes: number[][] = [];
  const saved = [];
  let state = { matrix: [1, 0, 0, 1, 0, 0], fill: "" };
  for (const [index, operator] of fnArray.entries()) {
    const args = argsArray[index];
    if (operator === OPS.save) saved.push(state);
    if (operator === OPS.restore) state = saved.pop()!;
    if (operator === OPS.transform)
      state = { ...state, matrix: Util.transform(state.matrix, args) };
    if (operator === OPS.setFillRGBColor) state = { ...state, fill: args[0] };
    if (operator === OPS.constructPath && args[0] === OPS.fill && state.fill === colour) {
      const box = [Infinity, Infinity, -Infinity, -Infinity];
      Util.axialAlignedBoundingBox(args[2], state.matrix, box);
      boxes.push(box);
    }
  }
  return boxes;
}
