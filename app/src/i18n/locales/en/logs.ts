export const logs = {
  reasons: {},
};
