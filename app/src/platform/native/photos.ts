import { Directory, File, Paths } from "expo-file-system";
import type { UploadPart } from "../network.ts";
import type { Photos } from "../photos.ts";
import { forgetDownloads } from "./downloads.ts";
import { photoKeyFor } from "./photoKey.ts";
import { shrink } from "./shrink.ts";

const EXTENSION = ".jpg";

// iOS moves the documents folder with each update, so a photo's address is never stored.
const folder = new Directory(Paths.document, "photos");

function fileFor(key: string): File {
  return new File(folder, key + EXTENSION);
}

function toUpload({ uri }: { uri: string }): UploadPart {
  return { uri, name: `photo${EXTENSION}`, type: "image/jpeg" };
}

export const photos: Photos = {
  shrink,
  forgetDownloads,
  asUpload: async (picture) => toUpload(picture),
  async keep({ uri }) {
    const source = new File(uri);
    const key = await photoKeyFor(await source.bytes());
    folder.create({ idempotent: true });
    // A copy can be cut short and a move can't, so a file under its key is always whole.
    const partial = new File(Paths.cache, `${key}.partial`);
    await source.copy(partial, { overwrite: true });
    await partial.move(fileFor(key), { overwrite: true });
    return key;
  },
  async keptUpload(key) {
    const file = fileFor(key);
    return file.exists ? toUpload(file) : null;
  },
  async keptUri(key) {
    const file = fileFor(key);
    return file.exists ? file.uri : null;
  },
  keptKeys: async () =>
    folder.exists ? folder.list().map(({ name }) => name.replace(EXTENSION, "")) : [],
  async remove(key) {
    const file = fileFor(key);
    if (file.exists) file.delete();
  },
};
