import { Image } from "expo-image";

export async function forgetDownloads(): Promise<boolean> {
  await Image.clearMemoryCache();
  return Image.clearDiskCache();
}
