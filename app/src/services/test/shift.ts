import { captureOn, readyPhone } from "@holdline/dev/node/index.ts";
import { addPinCrew, givePin, openRestaurant } from "@holdline/dev/server/fixtures.ts";
import { expect, onTestFinished } from "vitest";

export function problem(status, reason, details?) {
  return Response.json({ reason, message: reason, details }, { status });
}

export function eventually(read) {
  return expect.poll(read, { timeout: 30_000, interval: 20 });
}

/** A restaurant whose 11:00 session is open, and its manager's phone, paired and synced. */
export async function startShift(server, options = {}) {
  const restaurant = await openRestaurant(server, {
    areas: [{ products: ["Chicken", "Fries", "Gravy"] }],
  });
  const [{ id: sessionId }] = await restaurant.sessions();
  const params = { id: restaurant.id };
  const { api } = restaurant.manager;

  async function addPhone(person) {
    const phone = await readyPhone(person, { server, ...options });
    onTestFinished(phone.dispose);
    const status = () => phone.services.sync.store.getState();
    return Object.assign(phone, {
      status,
      capture: (name, plan = {}) =>
        captureOn(phone, { sessionId, productId: restaurant.product(name).id, ...plan }),
      record: (draft, more?) => phone.services.log.record({ sessionId, ...draft }, more),
      session: () => phone.services.log.sessions().find(({ session }) => session.id === sessionId),
      items: () => phone.services.sync.items(100),
      airplane: (airplane) => phone.dials.setState({ airplane }),
      drained: () => eventually(status).toMatchObject({ waiting: 0, sending: false }),
      /** Requests to matching paths go to `answer`, which may pass them on with `fetch`. */
      intercept(path, answer) {
        phone.carrier = async (request) =>
          path.test(new URL(request.url).pathname) ? answer(request) : fetch(request);
      },
    });
  }

  const phone = await addPhone(restaurant.manager);
  const stored = async () => (await api.pullChanges({ params, query: {} })).entries;
  return {
    restaurant,
    sessionId,
    params,
    api,
    phone,
    addPhone,
    stored,
    /** The server's log in order of arrival: a product's name for a reading, and else the kind. */
    arrivals: async () => (await stored()).map((entry) => entry.productName ?? entry.kind),
    setAside: async () => (await api.listSetAside({ params })).facts,
    /** Links the phone and leaves it at its PIN pad. */
    async share() {
      const ana = await addPinCrew(restaurant, { name: "Ana", pin: "2580" });
      const ben = await addPinCrew(restaurant, { name: "Ben", pin: "3691" });
      const managerPin = await givePin(restaurant, restaurant.manager, "7410");
      await phone.services.auth.linkDevice();
      await phone.services.auth.signOut();
      return { ana, ben, managerPin };
    },
  };
}
