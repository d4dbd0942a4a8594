import proxyAddr from "proxy-addr";
import { z } from "zod";
import { DEFAULT_MODEL_FOLDER } from "#features/recognition/model/files.ts";

const DATABASE_HINT = "must be PostgreSQL's address, like postgres://user:password@host/holdline";
const SECRET_HINT = "must be at least 32 random characters; `openssl rand -base64 48` makes one";
const INVENTORY_HINT = "must be an https address, or an http one on this machine, with no login";
const PORT_HINT = "must be a port number";

function isStrong(secret: string): boolean {
  return secret.length >= 32 && new Set(secret).size >= 8;
}

function areRanges(ranges: string[]): boolean {
  try {
    return Boolean(proxyAddr.compile(ranges));
  } catch {
    return false;
  }
}

/** Managers' keys are sent there. */
function isPrivateChannel(address: string): boolean {
  if (!URL.canParse(address)) return false;
  const { protocol, hostname, username, password } = new URL(address);
  const isLocal = ["localhost", "127.0.0.1", "[::1]"].includes(hostname);
  return !username && !password && (protocol === "https:" || (protocol === "http:" && isLocal));
}

export const databaseSettings = z.object({
  DATABASE_URL: z.string(DATABASE_HINT).regex(/^postgres(ql)?:\/\//),
});

export const modelSettings = z.object({
  MODEL_FOLDER: z.string().default(DEFAULT_MODEL_FOLDER),
  HF_ENDPOINT: z.string().optional(),
});

export const serverSettings = z.object({
  ...databaseSettings.shape,
  ...modelSettings.shape,
  JWT_SECRET: z.string(SECRET_HINT).refine(isStrong, SECRET_HINT),
  PORT: z.coerce.number(PORT_HINT).int().min(0).max(65_535).default(3000),
  HOST: z.string().default("127.0.0.1"),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(/[\s,]+/).filter(Boolean))
    .refine(areRanges, "must list addresses or ranges, like 10.0.0.5, 172.18.0.0/16")
    .optional(),
  INVENTORY_URL: z.string().refine(isPrivateChannel, INVENTORY_HINT).optional(),
  LOG_LEVEL: z
    .string()
    .toLowerCase()
    .pipe(
      z.enum(
        ["debug", "info", "warn", "error", "silent"],
        "must be debug, info, warn, error or silent",
      ),
    )
    .default("info"),
});

/** An empty variable counts as unset. The error names each wrong one, but never its value. */
export function readSettings<Schema extends z.ZodObject>(schema: Schema): z.output<Schema> {
  const given = Object.entries(process.env).filter(([, value]) => value !== "");
  const { data, error } = schema.safeParse(Object.fromEntries(given));
  if (!error) return data;
  throw new Error(error.issues.map(({ path, message }) => `${path.join()} ${message}.`).join(" "));
}
