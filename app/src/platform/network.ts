import type { AxiosAdapter } from "axios";
import type { Cancel } from "./system.ts";

/** A file as FormData takes it: React Native wants an address, everything else the bytes. */
export type UploadPart = Blob | { uri: string; name: string; type: string };

export type StreamRequest = { headers: Record<string, string>; signal: AbortSignal };
export type StreamResponse = { status: number; body: ReadableStream<Uint8Array> | null };

export type Network = {
  /** Carries every API request. */
  adapter: AxiosAdapter;
  /** A GET whose body can be read while it arrives. */
  openStream(url: string, request: StreamRequest): Promise<StreamResponse>;
  /** A hint to try again, never a reason not to try: captive Wi-Fi counts as connected. */
  onChange(listener: (connected: boolean) => void): Cancel;
};
