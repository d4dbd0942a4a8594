import type { Documents } from "@holdline/app/src/platform/documents.ts";
import { getDocumentAsync } from "expo-document-picker";
import type { SharedDocument } from "./controls.ts";

export function createDocuments(onShare: (document: SharedDocument) => void): Documents {
  return {
    sharePdf: async (fileName, content) => onShare({ fileName, kind: "pdf", content }),
    shareCsv: async (fileName, content) => onShare({ fileName, kind: "csv", content }),
    async pick(mimeTypes) {
      const { assets } = await getDocumentAsync({ type: mimeTypes, base64: false });
      const file = assets?.[0]?.file;
      return file ? { name: file.name, size: file.size, part: file } : null;
    },
  };
}
