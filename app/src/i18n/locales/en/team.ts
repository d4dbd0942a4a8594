export const team = {
  reasons: {},
};
