import { hash } from "node:crypto";
import { SECOND_MS } from "@holdline/core";
import axios, {
  type AxiosAdapter,
  type AxiosResponse,
  type InternalAxiosRequestConfig,
} from "axios";
import { match } from "ts-pattern";
import type { Time } from "../node/index.ts";
import type { Dice } from "./dice.ts";
import type { Host } from "./host.ts";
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
  adapter: AxiosAdapter;
  /** The share of requests that meet a fault. */
  faultRate: number;
  /** The next fact or photo to be sent fails every time, until `heal`. */
  poisonNext(): void;
  /** The server turns down every user's token that it has seen so far. */
  expireTokens(): void;
  heal(): void;
  /** Each time that a fact's id or a photo's key was sent. */
  attempts: { subject: string; atMs: number }[];
};

type NetworkParts = {
  host: Host;
  time: Time;
  dice: Dice;
  scheduler: Scheduler;
  onFault(name: string): void;
};

type Sent = InternalAxiosRequestConfig<string | FormData | undefined>;
type Reply = Pick<AxiosResponse, "status" | "headers" | "data">;
/** Null cuts the connection. */
type Answer = (reply: Reply | null) => void;

/** Hands requests straight to the server's routes. Sockets would only make a run slower. */
export function createNetwork({ host, time, dice, scheduler, onFault }: NetworkParts): Network {
  const poisoned = new Set<string>();
  const userTokens = new Map<string, "good" | "expired">();
  let poisonsNext = false;

  async function deliver(sent: Sent): Promise<Reply> {
    const { method, data: body } = sent;
    const headers = new Headers(sent.headers.toJSON(true) as Record<string, string>);
    if (body instanceof FormData) headers.delete("content-type");
    const token = headers.get("authorization") ?? "";
    if (userTokens.get(token) === "expired") headers.set("authorization", `${token}-expired`);
    else if (token.includes(".")) userTokens.set(token, "good");

    const response = await host.server.app.request(axios.getUri(sent), { method, headers, body });
    const { status } = response;
    return { status, headers: Object.fromEntries(response.headers), data: await response.text() };
  }

  function faultFor(subject: string | null): keyof typeof FAULT_WEIGHTS | null {
    if (subject) {
      if (poisonsNext) poisoned.add(subject);
      poisonsNext = false;
      if (poisoned.has(subject)) return "serverError";
    }
    return dice.chance(network.faultRate) ? dice.weighted(FAULT_WEIGHTS) : null;
  }

  async function carry(sent: Sent, leftMs: number, answer: Answer): Promise<void> {
    const subject = await subjectOf(sent);
    if (subject) network.attempts.push({ subject, atMs: time.now() });
    if (sleptSince(leftMs)) return;
    const fault = faultFor(subject);
    if (fault) onFault(fault);
    const send = () => deliver(sent);
    const slowly = (io: () => Promise<unknown>) =>
      scheduler.later(
        dice.between(SECOND_MS, LONGEST_DELAY_MS),
        async () => sleptSince(leftMs) || io(),
      );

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
      .with("slowResponse", () => send().then((reply) => slowly(async () => answer(reply))))
      .with("serverError", () => answer(problem(500, "internal")))
      .with("rateLimit", () => answer(problem(429, "rate_limited")))
      .with("captivePortal", () => answer(page(200, "Welcome to Guest Wi-Fi")))
      .with("badGateway", () => answer(page(502, "Bad Gateway")))
      .exhaustive();
  }

  /** No connection outlives a long sleep of the phones. */
  function sleptSince(leftMs: number): boolean {
    return time.now() - leftMs > LONGEST_DELAY_MS;
  }

  const network: Network = {
    adapter: (config) =>
      new Promise((resolve, reject) => {
        const answer: Answer = (reply) =>
          reply
            ? resolve({ ...reply, statusText: "", config })
            : reject(new TypeError("Network request failed"));
        config.signal?.addEventListener?.("abort", () => answer(null));
        const leftMs = time.now();
        scheduler.later(dice.between(20, 400), () => carry(config, leftMs, answer));
      }),
    faultRate: 0,
    attempts: [],
    poisonNext: () => (poisonsNext = true),
    expireTokens: () => userTokens.forEach((_, token) => userTokens.set(token, "expired")),
    heal() {
      network.faultRate = 0;
      poisonsNext = false;
      poisoned.clear();
    },
  };
  return network;
}

function problem(status: number, reason: string): Reply {
  return { status, headers: {}, data: { reason, message: reason } };
}

function page(status: number, title: string): Reply {
  return { status, headers: {}, data: `<h1>${title}</h1>` };
}

async function subjectOf({ data }: Sent): Promise<string | null> {
  if (data instanceof FormData) {
    const photo = (data as unknown as Map<string, Blob>).get("photo");
    return hash("sha256", Buffer.from(await new Response(photo).arrayBuffer()));
  }
  const { id, sequence } = JSON.parse(data ?? "{}");
  return sequence ? id : null;
}
