import type { Holding } from "@holdline/core";

/** The foods that the demo has pictures of, by the name of the Noto emoji that each is drawn with. */
export const DEMO_FOODS = [
  { id: "poultry-leg", name: "Chicken drumsticks", holding: "hot" },
  { id: "french-fries", name: "French fries", holding: "hot" },
  { id: "hamburger", name: "Cheeseburgers", holding: "hot" },
  { id: "pizza", name: "Pizza slices", holding: "hot" },
  { id: "bacon", name: "Bacon", holding: "hot" },
  { id: "tomato", name: "Tomatoes", holding: "chilled" },
  { id: "leafy-green", name: "Bok choy", holding: "chilled" },
  { id: "cheese-wedge", name: "Swiss cheese", holding: "chilled" },
  { id: "strawberry", name: "Strawberries", holding: "chilled" },
  { id: "cut-of-meat", name: "Raw steaks", holding: "frozen" },
  { id: "broccoli", name: "Broccoli", holding: "frozen" },
] as const satisfies { id: string; name: string; holding: Holding }[];

export type DemoFood = (typeof DEMO_FOODS)[number];

export const EMPTY_PAN = "empty-pan";
export type PictureId = DemoFood["id"] | typeof EMPTY_PAN;
