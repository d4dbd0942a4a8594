export * from "./fixtures/devices.ts";
export * from "./fixtures/kitchen.ts";
export * from "./fixtures/people.ts";
export * from "./fixtures/restaurants.ts";
export * from "./fixtures/support.ts";
