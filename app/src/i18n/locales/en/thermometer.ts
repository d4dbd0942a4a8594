export const thermometer = {
  reasons: {},
};
