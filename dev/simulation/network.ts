import { hash } from "node:crypto";
import { SECOND_MS } from "@holdline/core";
import { match } from "ts-pattern";
import type { Carrier, Time } from "../node/index.ts";
import type { Dice } from "./dice.ts";
import type { Scheduler } from "./scheduler.ts";

/** Longer than any of the app's timeouts, so a request can land after it was given up on. */
const LONGEST_DELAY_MS = 90 * SECOND_MS;

const FAULT_WEIGHTS = {
  lostRequest: 4,
  blackHole: 1,
  lostResponse: 6,
  duplicate: 4,
  slowRequest: 2,
  slowResponse: 2,
  serverError: 2,
  rateLimit: 1,
  captivePortal: 2,
  badGateway: 1,
};

export type Network = {
  carrier: Carrier;
  /** The share of requests that meet a fault. */
  faultRate: number;
  /** The next fact or photo to be sent fails every time, until `heal`. */
  poisonNext(): void;
  /** The server turns down every user's token that it has seen so far. */
  expireTokens(): void;
  heal(): void;
  /** How often each fact's id and each photo's key was sent. */
  attempts: Map<string, number>;
};

type NetworkParts = { time: Time; dice: Dice; scheduler: Scheduler; onFault(name: string): void };

export function createNetwork({ time, dice, scheduler, onFault }: NetworkParts): Network {
  const poisoned = new Set<string>();
  const userTokens = new Map<string, "good" | "expired">();
  let poisonsNext = false;

  async function deliver(request: Request, body: ArrayBuffer | null): Promise<Response> {
    const headers = new Headers(request.headers);
    const token = headers.get("authorization") ?? "";
    if (userTokens.get(token) === "expired") headers.set("authorization", `${token}-expired`);
    else if (token.includes(".")) userTokens.set(token, "good");
    const response = await fetch(request.url, { method: request.method, headers, body });
    return new Response(await response.text(), response);
  }

  function faultFor(subject: string | null): keyof typeof FAULT_WEIGHTS | null {
    if (subject) {
      network.attempts.set(subject, (network.attempts.get(subject) ?? 0) + 1);
      if (poisonsNext) poisoned.add(subject);
      poisonsNext = false;
      if (poisoned.has(subject)) return "serverError";
    }
    return dice.chance(network.faultRate) ? dice.weighted(FAULT_WEIGHTS) : null;
  }

  async function carry(request: Request, answer: Answer): Promise<void> {
    const body = request.body && (await request.arrayBuffer());
    const fault = faultFor(await subjectOf(request, body));
    if (fault) onFault(fault);
    const send = () => deliver(request, body);
    const slowly = (io: () => Promise<unknown>) =>
      travel(dice.between(SECOND_MS, LONGEST_DELAY_MS), io);

    await match(fault)
      .with(null, async () => answer(await send()))
      .with("lostRequest", () => answer(null))
      .with("blackHole", () => {})
      .with("lostResponse", () => send().then(() => answer(null)))
      .with("duplicate", async () => {
        answer(await send());
        slowly(send);
      })
      .with("slowRequest", () => slowly(async () => answer(await send())))
      .with("slowResponse", () => send().then((response) => slowly(async () => answer(response))))
      .with("serverError", () => answer(problem(500, "internal")))
      .with("rateLimit", () => answer(problem(429, "rate_limited")))
      .with("captivePortal", () => answer(new Response("<h1>Welcome to Guest Wi-Fi</h1>")))
      .with("badGateway", () => answer(new Response("<h1>Bad Gateway</h1>", { status: 502 })))
      .exhaustive();
  }

  /** No connection outlives a long sleep of the phones. */
  function travel(ms: number, io: () => Promise<unknown>): void {
    const leftMs = time.now();
    scheduler.later(ms, async () => time.now() - leftMs <= LONGEST_DELAY_MS && io());
  }

  const network: Network = {
    carrier: (request) =>
      new Promise((resolve, reject) => {
        const answer: Answer = (response) =>
          response ? resolve(response) : reject(new TypeError("Network request failed"));
        request.signal.addEventListener("abort", () => answer(null));
        inFlight.add(request);
        travel(dice.between(20, 400), () => carry(request, answer));
      }),
    faultRate: 0,
    attempts: new Map(),
    poisonNext: () => (poisonsNext = true),
    expireTokens: () => userTokens.forEach((_, token) => userTokens.set(token, "expired")),
    heal() {
      network.faultRate = 0;
      poisonsNext = false;
      poisoned.clear();
    },
  };
  // A request that has been collected no longer hears its abort signal.
  const inFlight = new Set<Request>();
  return network;
}

/** Null cuts the connection. */
type Answer = (response: Response | null) => void;

export function problem(status: number, reason: string, details?: object): Response {
  return Response.json({ reason, message: reason, details }, { status });
}

async function subjectOf(request: Request, body: ArrayBuffer | null): Promise<string | null> {
  if (!body?.byteLength) return null;
  const content = new Response(body, { headers: request.headers });
  if (!request.url.endsWith("/media")) {
    const { id, sequence } = await content.json();
    return sequence ? id : null;
  }
  const form = (await content.formData()) as unknown as Map<string, Blob>;
  return hash("sha256", Buffer.from(await new Response(form.get("photo")).arrayBuffer()));
}
