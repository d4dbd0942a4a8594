import { HEARTBEAT_MS, MINUTE_MS, type PushMessage } from "@holdline/core";
import { virtualTime } from "@holdline/dev/node/time.ts";
import { sampleAlert } from "@holdline/dev/push/sampleAlert.ts";
import { expect, test } from "vitest";
import { createStreamGateway } from "./streamGateway.ts";

const NOW = "2027-03-01T11:00:00.000Z";

async function connected(refusal?: () => Response) {
  const time = virtualTime(NOW);
  const streams: { atMs: number; signal: AbortSignal; pipe?: ReadableStreamDefaultController }[] =
    [];
  const heard: PushMessage[] = [];
  let onNetwork = (_: boolean) => {};
  const gateway = createStreamGateway(
    {
      apiUrl: "",
      system: { after: time.after, random: () => 1, onActiveChange: () => () => {} },
      network: {
        onChange(listener) {
          onNetwork = listener;
          return () => {};
        },
        async openStream(_, { signal }) {
          const stream: (typeof streams)[number] = { atMs: time.now() - Date.parse(NOW), signal };
          streams.push(stream);
          return (
            refusal?.() ??
            new Response(new ReadableStream({ start: (pipe) => void (stream.pipe = pipe) }))
          );
        },
      },
    },
    async () => "token",
  );
  gateway.onMessage((message) => heard.push(message));
  const cancel = gateway.register("device");
  await time.advance(0);
  const write = (bytes: Uint8Array) => streams.at(-1)!.pipe!.enqueue(bytes);
  return { time, streams, heard, cancel, write, networkIsBack: () => onNetwork(true) };
}

test("puts a message together however the network cuts it up", async () => {
  const { time, heard, write } = await connected();
  const message = {
    type: "alerts",
    alerts: [{ ...sampleAlert("reminder", NOW), restaurantName: "Crêperie 🥞" }],
  };
  for (const byte of Buffer.from(`:\n\ndata: ${JSON.stringify(message)}\n\n`))
    write(Uint8Array.of(byte));
  await time.advance(0);
  expect(heard).toEqual([message]);
});

test("keeps a stream that has a heartbeat, and replaces one that has gone silent", async () => {
  const { time, streams, write } = await connected();
  for (let beat = 0; beat < 10; beat++) {
    write(Buffer.from(":\n\n"));
    await time.advance(HEARTBEAT_MS);
  }
  expect(streams).toHaveLength(1);

  await time.advance(2 * HEARTBEAT_MS);
  expect(streams.map(({ signal }) => signal.aborted)).toEqual([true, false]);
});

test.each([
  ["a server in trouble", () => new Response(null, { status: 503 })],
  ["a captive portal", () => new Response("<html>Accept the terms</html>")],
  ["a message that makes no sense", () => new Response("data: {\n\n")],
])("backs off from %s, but tries at once when the network changes", async (_, refusal) => {
  const { time, streams, networkIsBack } = await connected(refusal);
  await time.advance(100_000);
  networkIsBack();
  await time.advance(0);
  expect(streams.map(({ atMs }) => atMs / 1000)).toEqual([0, 1, 3, 7, 15, 31, 61, 91, 100]);
});

test("stays closed once cancelled", async () => {
  const { time, streams, cancel } = await connected();
  cancel();
  await time.advance(10 * MINUTE_MS);
  expect(streams.map(({ signal }) => signal.aborted)).toEqual([true]);
});
