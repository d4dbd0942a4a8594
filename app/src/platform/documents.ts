import type { UploadPart } from "./network.ts";

export type PickedFile = { name: string; size: number | null; part: UploadPart };

export type Documents = {
  /** Prints the page to a PDF and opens the share sheet. Closing the sheet is no error. */
  sharePdf(fileName: string, html: string): Promise<void>;
  shareCsv(fileName: string, text: string): Promise<void>;
  /** Null when the user picks nothing. */
  pick(mimeTypes: string[]): Promise<PickedFile | null>;
};
