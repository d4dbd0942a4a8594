import { hash, verify } from "@node-rs/argon2";
import PQueue from "p-queue";

/** Hashing shares Node's four pool threads with every token check, so it gets only half of them. */
const hashing = new PQueue({ concurrency: 2 });

/** Keyboards differ in how they encode "é". */
export function hashPassword(password: string): Promise<string> {
  return hashing.add(() => hash(password.normalize()));
}

export function passwordMatches(passwordHash: string, password: string): Promise<boolean> {
  return hashing.add(() => verify(passwordHash, password.normalize()));
}
