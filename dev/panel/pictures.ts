import { DEMO_FOODS, EMPTY_PAN, type PictureId } from "../demo/demoFoods.ts";

export const PICTURES: { id: PictureId; name: string }[] = [
  ...DEMO_FOODS,
  { id: EMPTY_PAN, name: "Empty pan" },
];
