import { openRestaurant } from "@holdline/dev/server/fixtures.ts";

export const BEEF = { sku: "00417", name: "Bœuf haché" };
export const CHICKEN = { sku: "88120", name: "Chicken thigh" };
export const PINEAPPLE = { sku: "P-9", name: "Piña, diced" };
export const STOCK = [BEEF, CHICKEN, PINEAPPLE];

export async function openCatalog(server, plan = { areas: [] }) {
  const restaurant = await openRestaurant(server, plan);
  const { api } = restaurant.manager;
  const params = { id: restaurant.id };
  const catalog = () => api.getCatalog({ params });
  const names = async () => (await catalog()).items.map(({ name }) => name);
  return { ...restaurant, api, params, catalog, names };
}
