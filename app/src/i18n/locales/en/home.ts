export const home = {
  reasons: {},
};
