import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import Share from "react-native-share";
import type { Documents } from "../documents.ts";

/** In points. iOS takes its margins from here, and Android from the page's own `@page` rule. */
const IOS_MARGINS = { top: 36, right: 36, bottom: 36, left: 36 };

/** Android lets other apps read only from the cache. */
function shareable(fileName: string): File {
  return new File(Paths.cache, fileName);
}

async function share(file: File, type: string): Promise<void> {
  await Share.open({ url: file.uri, type, failOnCancel: false });
}

export const documents: Documents = {
  async sharePdf(fileName, html) {
    const { uri } = await printToFileAsync({ html, margins: IOS_MARGINS });
    const file = shareable(fileName);
    await new File(uri).move(file, { overwrite: true });
    await share(file, "application/pdf");
  },
  async shareCsv(fileName, text) {
    const file = shareable(fileName);
    file.create({ overwrite: true });
    file.write(text);
    await share(file, "text/csv");
  },
  async pick(mimeTypes) {
    const { assets } = await getDocumentAsync({ type: mimeTypes });
    if (!assets?.[0]) return null;
    const { uri, name, size = null, mimeType = "application/octet-stream" } = assets[0];
    return { name, size, part: { uri, name, type: mimeType } };
  },
};
