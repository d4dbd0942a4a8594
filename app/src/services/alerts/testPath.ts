import { SECOND_MS, type PushMessage } from "@holdline/core";
import { AppError } from "#api/AppError.ts";
import type { Api } from "#api/client.ts";
import type { PushGateway } from "#platform/push.ts";
import type { Cancel, System } from "#platform/system.ts";

const WAIT_MS = 10 * SECOND_MS;

function isTest(message: PushMessage): boolean {
  return message.type === "alerts" && message.alerts.some(({ kind }) => kind === "test");
}

/** Has the server send a test alert, and settles when that has come back over the gateway. */
export async function testPath(
  api: Pick<Api, "sendTestAlert">,
  gateway: PushGateway,
  system: Pick<System, "after">,
): Promise<void> {
  const waits: Cancel[] = [];
  // It can overtake the answer to the request.
  const arrival = new Promise((resolve) =>
    waits.push(gateway.onMessage((message) => isTest(message) && resolve(true))),
  );
  try {
    await api.sendTestAlert();
    const timeout = new Promise((resolve) =>
      waits.push(system.after(WAIT_MS, () => resolve(false))),
    );
    if (!(await Promise.race([arrival, timeout]))) throw new AppError("test_lost");
  } finally {
    for (const cancel of waits) cancel();
  }
}
