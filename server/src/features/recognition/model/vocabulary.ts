/** The last few are what food comes in. */
const FOODS = `
  fried chicken, grilled chicken, roast chicken, chicken wings, chicken nuggets, chicken tenders,
  shredded chicken, raw chicken, sliced turkey, beef patties, ground beef, steak, roast beef,
  brisket, meatballs, meatloaf, raw beef, ribs, pulled pork, pork chops, ham, bacon, sausages,
  salami, lamb, kebab, fried fish, grilled fish, salmon, tuna, raw fish, shrimp, calamari, crab,
  lobster, mussels, oysters, sushi, tofu, falafel, hamburger, hot dog, corn dog, chicken sandwich,
  sub sandwich, toasted sandwich, club sandwich, wrap, burrito, tacos, quesadilla, nachos,
  enchiladas, tamales, empanadas, fajitas, pizza, calzone, spaghetti, pasta, lasagna, ravioli,
  macaroni and cheese, noodles, ramen, white rice, fried rice, risotto, paella, curry, stir fry,
  dumplings, egg rolls, samosas, stew, chili, chowder, tomato soup, vegetable soup, chicken soup,
  miso soup, gravy, french fries, potato wedges, hash browns, mashed potatoes, baked potato,
  onion rings, mozzarella sticks, poutine, baked beans, black beans, refried beans, chickpeas,
  lentils, couscous, oatmeal, scrambled eggs, fried egg, boiled eggs, omelette, quiche, pancakes,
  waffles, french toast, crepes, green salad, pasta salad, potato salad, fruit salad, coleslaw,
  hummus, guacamole, salsa, ketchup, mustard, mayonnaise, salad dressing, barbecue sauce,
  cheese sauce, bread, buns, bagel, biscuits, croissant, garlic bread, tortillas, pretzel, dough,
  muffins, donuts, churros, cinnamon rolls, cookies, brownies, cake, cheesecake, pie, pudding,
  ice cream, milkshake, whipped cream, cheese, sliced cheese, shredded cheese, cream cheese,
  butter, milk, cream, yogurt, eggs, juice, soda, coffee, lettuce, spinach, cabbage, broccoli,
  cauliflower, brussels sprouts, asparagus, green beans, peas, corn, celery, leeks, cucumbers,
  zucchini, eggplant, squash, pickles, olives, tomatoes, bell peppers, chili peppers, onions,
  garlic, ginger, carrots, beets, radishes, potatoes, sweet potatoes, mushrooms, herbs, avocados,
  apples, pears, bananas, oranges, grapefruit, lemons, limes, grapes, strawberries, blueberries,
  peaches, plums, kiwi, mango, pineapple, melon, a lid, aluminum foil, a cardboard box`;

const OTHER_SIGHTS = `
  an empty stainless steel pan, an empty tray, an empty plastic container, an empty plate,
  an empty fryer basket, an empty grill, a dirty empty pan, a steel countertop, a wooden table,
  a cutting board, a sink, kitchen utensils, kitchen equipment, a refrigerator door,
  empty shelves, a trash can, a tiled floor, a concrete floor, a rubber floor mat, a wall,
  a ceiling light, a person, a hand, a glove, shoes, a sheet of paper, a screen, a thermometer,
  a black image, a white image, a blurry image`;

/** The terms that photos are described in. A restaurant's products need not be among them. */
export const VOCABULARY = { foods: terms(FOODS), otherSights: terms(OTHER_SIGHTS) };

function terms(list: string): string[] {
  return list.split(",").map((term) => term.trim());
}
