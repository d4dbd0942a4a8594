import {
  endpoints,
  pathOf,
  problemSchema,
  type AnyRequest,
  type ClientOf,
  type Endpoint,
  type Endpoints,
  type Problem,
} from "@holdline/core";

type Options = { headers?: Record<string, string> };

/** The API as a script or a test calls it: one caller, no queue, and a refusal is thrown. */
export type Client = ClientOf<Endpoints, Blob, Options>;

export class Refused extends Error {
  readonly status: number;
  readonly reason: string;
  readonly details: Problem["details"];

  constructor(route: string, status: number, { reason, message, details }: Problem) {
    super(`${route} answered ${status} ${reason}: ${message}`);
    this.status = status;
    this.reason = reason;
    this.details = details;
  }
}

type Request = AnyRequest<Blob> & Options;

export function send(
  serverUrl: string,
  token: string | undefined,
  endpoint: Endpoint,
  request: Request = {},
): Promise<Response> {
  const url = new URL(pathOf(endpoint, request.params), serverUrl);
  for (const [name, value] of Object.entries(request.query ?? {})) {
    if (value !== undefined) url.searchParams.set(name, String(value));
  }
  const headers = new Headers(request.headers);
  if (token) headers.set("authorization", `Bearer ${token}`);
  if (request.body) headers.set("content-type", "application/json");
  const method = endpoint.method.toUpperCase();
  return fetch(url, { method, headers, body: bodyOf(endpoint, request) });
}

export function routeOf({ method, path }: Pick<Endpoint, "method" | "path">): string {
  return `${method.toUpperCase()} ${path}`;
}

export function createClient(serverUrl: string, token?: string): Client {
  async function call(endpoint: Endpoint, request?: Request): Promise<unknown> {
    const response = await send(serverUrl, token, endpoint, request);
    const answer: unknown = await response.json();
    if (response.ok) return endpoint.response.parse(answer);
    throw new Refused(routeOf(endpoint), response.status, problemSchema.parse(answer));
  }

  const methods = Object.entries(endpoints).map(([name, endpoint]) => [
    name,
    call.bind(null, endpoint),
  ]);
  return Object.fromEntries(methods) as Client;
}

function bodyOf(
  { upload }: Endpoint,
  { body, file, fields }: AnyRequest<Blob>,
): FormData | string | undefined {
  if (!upload || !file) return JSON.stringify(body);
  const form = new FormData();
  form.append(upload.file, file);
  for (const [name, value] of Object.entries(fields ?? {})) form.append(name, value);
  return form;
}
