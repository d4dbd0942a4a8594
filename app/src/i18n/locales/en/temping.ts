export const temping = {
  reasons: {},
};
