export const teach = {
  reasons: {},
};
