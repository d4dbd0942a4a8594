export type Launch = { apiUrl: string; paired: boolean; cameraView: string | null };

async function erasePhone(): Promise<void> {
  localStorage.clear();
  for (const name of await caches.keys()) await caches.delete(name);
  const files = await navigator.storage.getDirectory();
  for await (const name of files.keys()) await files.removeEntry(name, { recursive: true });
}

/**
 * Reads the page's query. `api` is the server; `paired` and `camera` say how a new phone starts;
 * and a `demo` other than the last one means a new database, so the phone is erased to match.
 */
export async function prepareLaunch(): Promise<Launch> {
  const query = new URLSearchParams(location.search);
  const apiUrl = query.get("api");
  if (!apiUrl) throw new Error("Open the app from the address that `npm run dev` prints.");

  const demo = query.get("demo");
  if (demo !== null && demo !== localStorage.getItem("demo")) {
    await erasePhone();
    localStorage.setItem("demo", demo);
  }
  return { apiUrl, paired: query.has("paired"), cameraView: query.get("camera") };
}
