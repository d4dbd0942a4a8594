export const support = {
  reasons: {},
};
