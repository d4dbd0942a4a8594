import {
  DEVICE_TIME_HEADER,
  instantSchema,
  pathOf,
  problemSchema,
  SECOND_MS,
  SERVER_TIME_HEADER,
  toInstant,
  type AnyRequest,
  type Endpoint,
  type Instant,
} from "@holdline/core";
import axios, { type AxiosResponse } from "axios";
import type { ServicePlatform } from "#platform/index.ts";
import type { UploadPart } from "#platform/network.ts";
import { AppError } from "./AppError.ts";

const TIMEOUT_MS = 15 * SECOND_MS;
const UPLOAD_TIMEOUT_MS = 60 * SECOND_MS;

export type SendOptions = { token?: string; signal?: AbortSignal; timeoutMs?: number };
export type Transport = (
  endpoint: Endpoint,
  request: AnyRequest<UploadPart> & SendOptions,
) => Promise<unknown>;

/** The server read its clock somewhere between these two readings of the phone's. */
export type TimeSample = { serverTime: Instant; sentMs: number; answeredMs: number };

/** `onContact` hears of every request: null says that our server didn't answer it. */
export function createTransport(
  { apiUrl, network, system }: Pick<ServicePlatform, "apiUrl" | "network" | "system">,
  onContact: (sample: TimeSample | null) => void,
): Transport {
  const http = axios.create({ baseURL: apiUrl, adapter: network.adapter, validateStatus: null });

  return async (endpoint, request) => {
    const { token, signal, timeoutMs = endpoint.upload ? UPLOAD_TIMEOUT_MS : TIMEOUT_MS } = request;
    const attempt = new AbortController();
    const giveUp = () => attempt.abort();
    const cancelTimeout = system.after(timeoutMs, giveUp);
    signal?.addEventListener("abort", giveUp);
    if (signal?.aborted) giveUp();

    const sentMs = system.now();
    const response = await http
      .request({
        method: endpoint.method,
        url: pathOf(endpoint, request.params),
        params: request.query,
        data: bodyOf(endpoint, request),
        headers: {
          [DEVICE_TIME_HEADER]: toInstant(sentMs),
          authorization: token && `Bearer ${token}`,
        },
        signal: attempt.signal,
      })
      .catch((cause: unknown) => {
        if (!signal?.aborted) onContact(null);
        throw new AppError("unreachable", { cause });
      })
      .finally(() => {
        cancelTimeout();
        signal?.removeEventListener("abort", giveUp);
      });

    const serverTime = instantSchema.safeParse(response.headers[SERVER_TIME_HEADER]).data;
    onContact(serverTime ? { serverTime, sentMs, answeredMs: system.now() } : null);
    return readAnswer(endpoint, response);
  };
}

function bodyOf({ upload }: Endpoint, { body, file, fields }: AnyRequest<UploadPart>): unknown {
  if (!upload) return body;
  const form = new FormData();
  for (const [name, value] of Object.entries(fields ?? {})) form.append(name, value);
  form.append(upload.file, file as Blob);
  return form;
}

/** An answer that isn't in the contract comes from a captive portal or a proxy, whatever its status. */
function readAnswer(endpoint: Endpoint, { status, data }: AxiosResponse<unknown>): unknown {
  if (status < 300) {
    const answer = endpoint.response.safeParse(data);
    if (answer.success) return answer.data;
    throw new AppError("unreachable", { cause: answer.error });
  }
  const problem = problemSchema.safeParse(data).data;
  if (problem) throw new AppError(problem.reason, { ...problem, status });
  throw new AppError("unreachable", { message: `Something else answered ${status}` });
}
