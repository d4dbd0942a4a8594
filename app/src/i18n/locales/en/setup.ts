export const setup = {
  reasons: {},
};
