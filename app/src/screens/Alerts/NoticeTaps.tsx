/** Mounted beside the tabs, so only once someone is in and a restaurant is open. */
export function NoticeTaps(): null {
  return null;
}
