import type { ReactNode } from "react";
import { Photo } from "#components/index.ts";
import { usePhotoSource } from "#hooks/usePhotoSource.ts";

type ThumbnailProps = { photoKey: string | null | undefined; size?: number; label?: string };

export function Thumbnail({ photoKey, ...photo }: ThumbnailProps): ReactNode {
  return <Photo source={usePhotoSource(photoKey)} icon="silverware-variant" {...photo} />;
}
