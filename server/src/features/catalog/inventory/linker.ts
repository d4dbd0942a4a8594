import type { CatalogItem, InventoryAccount } from "@holdline/core";
import type { Sql } from "#db/database.ts";
import { ApiError, found } from "#http/ApiError.ts";
import type { Base } from "#http/base.ts";
import { changeCatalog, replaceInventoryItems } from "../items.ts";
import type { InventoryClient } from "./client.ts";
import type { KeySeal } from "./keySeal.ts";
import {
  claimDueLinks,
  claimLink,
  deleteLink,
  insertLink,
  noteFailure,
  noteSuccess,
  type Claim,
} from "./links.ts";

const REFRESHES_AT_ONCE = 4;

/** Keeps catalogs in step with inventory accounts. No transaction is open while one is read. */
export type Linker = {
  link(restaurantId: string, account: InventoryAccount): Promise<void>;
  unlink(restaurantId: string): Promise<void>;
  refresh(restaurantId: string): Promise<void>;
  refreshDue(): Promise<void>;
};

export function createLinker({ db, clock }: Base, client: InventoryClient, keys: KeySeal): Linker {
  async function store(tx: Sql, claim: Claim, items: CatalogItem[]): Promise<void> {
    if (await noteSuccess(tx, claim, clock.now())) {
      await replaceInventoryItems(tx, claim.restaurantId, items);
    }
  }

  /** Gives what went wrong, once it is noted on the link for the manager to see. */
  async function tryRefresh(claim: Claim): Promise<ApiError | undefined> {
    try {
      const key = await keys.open(claim.sealedKey);
      const items = await client.productsOf({ accountId: claim.accountId, key });
      if (items.length === 0) throw new ApiError("inventory_empty");
      await changeCatalog(db, claim.restaurantId, (tx) => store(tx, claim, items));
      return undefined;
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      await noteFailure(db, claim, error.problem.reason);
      return error;
    }
  }

  return {
    async link(restaurantId, account) {
      const items = await client.productsOf(account);
      const sealedKey = await keys.seal(account.key);
      const stored = { restaurantId, accountId: account.accountId, sealedKey };
      await changeCatalog(db, restaurantId, async (tx) => {
        await deleteLink(tx, restaurantId);
        const claim = await insertLink(tx, stored, clock.now());
        await (items.length > 0
          ? store(tx, claim, items)
          : noteFailure(tx, claim, "inventory_empty"));
      });
    },
    unlink: (restaurantId) =>
      changeCatalog(db, restaurantId, async (tx) => {
        await deleteLink(tx, restaurantId);
        await replaceInventoryItems(tx, restaurantId, []);
      }),
    async refresh(restaurantId) {
      const failure = await tryRefresh(found(await claimLink(db, restaurantId, clock.now())));
      if (failure) throw failure;
    },
    async refreshDue() {
      while (client.isOpen()) {
        const claims = await claimDueLinks(db, clock.now(), REFRESHES_AT_ONCE);
        if (claims.length === 0) return;
        await Promise.all(claims.map(tryRefresh));
      }
    },
  };
}
