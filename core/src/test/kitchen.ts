import {
  EVERY_WEEKDAY,
  PRESETS,
  correctionOf,
  factSchema,
  judge,
  nextSetup,
  readyRules,
  sessionState,
  sessionsOn,
  toInstant,
} from "../index.ts";

export const DATE = "2027-01-07";
export const SERIAL = "23146558";

/** A time on DATE, in a restaurant that keeps UTC. */
export const at = (time) => toInstant(`${DATE}T${time}Z`);

let count = 0;
export const newId = () => `00000000-0000-4000-8000-${String(++count).padStart(12, "0")}`;

export const CREW = newId();
export const MANAGER = newId();
export const PHONE = newId();

const rules = readyRules(PRESETS.us).map((rule) => ({ ...rule, id: newId() }));

function product(name, limits, ruleKind) {
  const correctiveRuleId = rules.find(({ kind }) => kind === ruleKind).id;
  const plain = { minF: null, maxF: null, catalogSku: null, active: true };
  return { ...plain, ...limits, id: newId(), name, recognitionLabel: name, correctiveRuleId };
}

export const chicken = product("chicken", { minF: 135 }, "reheat");
export const salsa = product("salsa", { maxF: 41 }, "chill");
export const frozenFries = product("fries", { maxF: 0 }, "refuse");

const restaurantId = newId();
export const AREA = newId();

export function content({ products = [chicken], schedule, ...rest } = {}) {
  const area = {
    id: AREA,
    name: "Line",
    type: "hot_hold",
    active: true,
    productIds: products.map(({ id }) => id),
    schedule: {
      timesOfDay: ["11:00", "15:00"],
      graceMin: 15,
      weekdays: EVERY_WEEKDAY,
      ...schedule,
    },
  };
  const place = { restaurantId, name: "Test", timezone: "UTC", unit: "F", preset: "us" };
  return { ...place, areas: [area], products, rules, closedDates: [], ...rest };
}

/** One area's day, whose facts go through the real judge. */
export function openKitchen(options) {
  const setup = nextSetup(null, content(options), at("00:00"));
  const [lunch, afternoon] = sessionsOn(setup, DATE);
  const log = [];

  function record(kind, time, fields = {}, circumstances = {}) {
    const { session = lunch } = circumstances;
    const envelope = { id: newId(), at: at(time), authorId: CREW, deviceId: PHONE };
    const fact = factSchema.parse({ ...envelope, kind, sessionId: session.id, ...fields });
    const { refusal, entry } = judge(fact, {
      setup,
      setupInForce: setup,
      session,
      log,
      authorName: "Crew",
      pairedSerial: SERIAL,
      photo: "unused",
      arrival: { receivedAt: fact.at, deviceTime: null },
      ...circumstances,
    });
    if (entry) log.push(entry);
    return { ...entry, refusal };
  }

  function temp(time, tempF, fields, circumstances) {
    const evidence = { photoKey: "a".repeat(64), photoAt: at(time), probeSerial: SERIAL };
    return record(
      "reading",
      time,
      { productId: chicken.id, tempF, source: "probe", ...evidence, ...fields },
      circumstances,
    );
  }

  return {
    setup,
    lunch,
    afternoon,
    log,
    record,
    temp,
    retemp: (parent, time, tempF, circumstances) =>
      temp(time, tempF, { productId: parent.productId, parentReadingId: parent.id }, circumstances),
    correction: (failed, time) => correctionOf(failed, log, at(time)),
    state: (time, session = lunch) => sessionState(session, setup, log, at(time)),
  };
}

export const arrivingAt = (time) => ({ arrival: { receivedAt: at(time), deviceTime: null } });
