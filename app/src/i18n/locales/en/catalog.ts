export const catalog = {
  reasons: {},
};
