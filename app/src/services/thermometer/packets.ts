import { toTempF } from "@holdline/core";

export type PacketError = "short" | "NaN" | "NRes" | "+INF" | "-INF" | "reserved" | "sensor";
export type Parsed<Value> = { ok: true; value: Value } | { ok: false; error: PacketError };

const good = <Value>(value: Value): Parsed<Value> => ({ ok: true, value });
const bad = (error: PacketError): Parsed<never> => ({ ok: false, error });

/** Every number in both profiles is little-endian. */
function viewOf(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

export function parseUint16(bytes: Uint8Array): Parsed<number> {
  return bytes.length < 2 ? bad("short") : good(viewOf(bytes).getUint16(0, true));
}

export function parseBattery([percent]: Uint8Array): Parsed<number> {
  if (percent === undefined) return bad("short");
  return percent > 100 ? bad("reserved") : good(percent);
}

/** Some firmware pads its strings with NULs. */
export function parseText(bytes: Uint8Array): string {
  return new TextDecoder().decode(bytes).replaceAll("\0", "").trim();
}

export type Sample = {
  tempF: number;
  /** The thermometer's own clock. It has no zone and may be wrong, so it only orders samples. */
  stampMs: number | null;
};

const FLAG = { fahrenheit: 0b001, time: 0b010, type: 0b100 };
const TIME_OFFSET = 5;
const TIME_LENGTH = 7;

/** The mantissas that IEEE 11073 sets aside. */
const SPECIAL_MANTISSAS: Record<number, PacketError> = {
  0x7ffffe: "+INF",
  0x7fffff: "NaN",
  0x800000: "NRes",
  0x800001: "reserved",
  0x800002: "-INF",
};

function stampOf(time: Uint8Array): number | null {
  const year = viewOf(time).getUint16(0, true);
  const [month, day, hour, minute, second] = time.subarray(2);
  return year && month && day ? Date.UTC(year, month - 1, day, hour, minute, second) : null;
}

/** Temperature Measurement and Intermediate Temperature, which share a layout. */
export function parseHealthSample(bytes: Uint8Array): Parsed<Sample> {
  const [flags = 0] = bytes;
  const length = TIME_OFFSET + (flags & FLAG.time ? TIME_LENGTH : 0) + (flags & FLAG.type ? 1 : 0);
  if (bytes.length < length) return bad("short");

  const float = viewOf(bytes).getInt32(1, true);
  const special = SPECIAL_MANTISSAS[float & 0xffffff];
  if (special) return bad(special);

  const mantissa = (float << 8) >> 8;
  const exponent = float >> 24;
  return good({
    tempF: toTempF(mantissa * 10 ** exponent, flags & FLAG.fahrenheit ? "F" : "C"),
    stampMs: flags & FLAG.time ? stampOf(bytes.subarray(TIME_OFFSET)) : null,
  });
}

/** Always Celsius, whatever the display shows. The sensor-error pattern, all ones, is a NaN. */
export function parseBlueThermSample(bytes: Uint8Array): Parsed<Sample> {
  if (bytes.length < 4) return bad("short");
  const celsius = viewOf(bytes).getFloat32(0, true);
  if (!Number.isFinite(celsius)) return bad("sensor");
  return good({ tempF: toTempF(celsius, "C"), stampMs: null });
}

const BLUETHERM_EVENTS = [
  "idle",
  "button",
  "shutdown",
  "invalid-setting",
  "invalid-command",
  "refresh",
] as const;

export function parseBlueThermEvent(bytes: Uint8Array): Parsed<(typeof BLUETHERM_EVENTS)[number]> {
  const code = parseUint16(bytes);
  if (!code.ok) return code;
  const event = BLUETHERM_EVENTS[code.value];
  return event ? good(event) : bad("reserved");
}

/** The one instrument setting that matters here: seconds between samples, or 0 for on demand. */
export function parseBlueThermInterval(settings: Uint8Array): Parsed<number> {
  return parseUint16(settings.subarray(1));
}
