import { hash } from "node:crypto";
import { existsSync } from "node:fs";
import { resolve } from "node:path";
import { VOCABULARY } from "./vocabulary.ts";

/** Under the working directory. */
export const DEFAULT_MODEL_FOLDER = ".cache/models";

const MODEL_NAME = "siglip-base-patch16-224";
export const MODEL_REPOSITORY = `google/${MODEL_NAME}`;

/** Each published file that the model needs, with its SHA-256. */
export const MODEL_FILES = {
  "tokenizer.json": "c6e405cb7c670d56636a9402c81023a55bc6c3c53d89cf02b92f5c5005bfe920",
  "model.safetensors": "2c63cb7d1f2e95ba501893cbb8faeb4ea9a3af295498d35097126228659c2af8",
};

/** Raise it when a change to the code gives the same photo or name another embedding. */
const REVISION = 1;

/** Stored beside every embedding, so that those of another model are made again. */
export const MODEL_ID = hash("sha256", JSON.stringify([MODEL_FILES, VOCABULARY, REVISION])).slice(
  0,
  12,
);

export function modelPath(folder: string, file: string): string {
  return resolve(folder, MODEL_NAME, file);
}

export function hasModel(folder: string): boolean {
  return Object.keys(MODEL_FILES).every((file) => existsSync(modelPath(folder, file)));
}
