export const account = {
  reasons: {},
};
