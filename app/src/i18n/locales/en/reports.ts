export const reports = {
  reasons: {},
};
