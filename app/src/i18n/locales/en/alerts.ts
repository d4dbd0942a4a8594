export const alerts = {
  reasons: {},
};
