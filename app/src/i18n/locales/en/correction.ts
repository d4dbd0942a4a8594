export const correction = {
  reasons: {},
};
