export const sync = {
  reasons: {},
};
