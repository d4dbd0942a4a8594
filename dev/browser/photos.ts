import { forgetDownloads } from "@holdline/app/src/platform/native/downloads.ts";
import { photoKeyFor } from "@holdline/app/src/platform/native/photoKey.ts";
import { shrink } from "@holdline/app/src/platform/native/shrink.ts";
import type { Photos, Picture } from "@holdline/app/src/platform/photos.ts";
import type { StoreApi } from "zustand/vanilla";
import type { PhoneDials } from "./controls.ts";

async function blobOf({ uri }: Picture): Promise<Blob> {
  return (await fetch(uri)).blob();
}

/** The browser's cache storage stands in for the documents folder. */
export async function createPhotos(dials: StoreApi<PhoneDials>): Promise<Photos> {
  const folder = await caches.open("photos");
  const uris = new Map<string, string>();
  const kept = async (key: string): Promise<Blob | null> =>
    (await folder.match(`/${key}`))?.blob() ?? null;

  return {
    shrink,
    forgetDownloads,
    asUpload: blobOf,
    keptUpload: kept,
    async keep(picture) {
      if (dials.getState().diskFull) throw new Error("ENOSPC: no space left on device");
      const blob = await blobOf(picture);
      const key = await photoKeyFor(new Uint8Array(await blob.arrayBuffer()));
      await folder.put(`/${key}`, new Response(blob));
      return key;
    },
    async keptUri(key) {
      const blob = await kept(key);
      if (!blob) return null;
      const uri = uris.get(key) ?? URL.createObjectURL(blob);
      uris.set(key, uri);
      return uri;
    },
    keptKeys: async () => (await folder.keys()).map(({ url }) => new URL(url).pathname.slice(1)),
    async remove(key) {
      await folder.delete(`/${key}`);
    },
  };
}
