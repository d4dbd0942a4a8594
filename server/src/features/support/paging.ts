import { SUPPORT_PAGE_SIZE } from "@holdline/core";

/** The row beyond the page only tells that there is more. */
export const ONE_PAGE = `limit ${SUPPORT_PAGE_SIZE + 1}`;
/** The page whose number is $1. */
export const NUMBERED_PAGE = `${ONE_PAGE} offset $1::integer * ${SUPPORT_PAGE_SIZE}`;

export function toPage<Item>(rows: Item[]): { items: Item[]; more: boolean } {
  return { items: rows.slice(0, SUPPORT_PAGE_SIZE), more: rows.length > SUPPORT_PAGE_SIZE };
}
