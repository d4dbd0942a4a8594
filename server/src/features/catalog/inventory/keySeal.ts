import { hkdfSync } from "node:crypto";
import { compactDecrypt, CompactEncrypt } from "jose";
import { ApiError } from "#http/ApiError.ts";

/** Keeps inventory keys out of the database and its backups. They are needed again, so no hash will do. */
export type KeySeal = {
  seal(key: string): Promise<string>;
  /** Under another secret, the manager is asked for the key as if it had been revoked. */
  open(sealed: string): Promise<string>;
};

export function createKeySeal(secret: string): KeySeal {
  const cipherKey = new Uint8Array(hkdfSync("sha256", secret, "", "inventory keys", 32));
  return {
    seal: (key) =>
      new CompactEncrypt(Buffer.from(key))
        .setProtectedHeader({ alg: "dir", enc: "A256GCM" })
        .encrypt(cipherKey),
    async open(sealed) {
      const { plaintext } = await compactDecrypt(sealed, cipherKey).catch(() => {
        throw new ApiError("inventory_refused", { message: "The stored key can't be read." });
      });
      return Buffer.from(plaintext).toString();
    },
  };
}
