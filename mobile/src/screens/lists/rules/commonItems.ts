/** Shopping items as they are spoken, so that Siri recognises them before the household has any history. */
export const COMMON_ITEM_NAMES: readonly string[] = `
  milk, eggs, bread, butter, cheese, coffee, tea, toilet paper, bananas, apples, potatoes, onions, tomatoes, pasta, rice,
  oranges, lemons, limes, pears, grapes, strawberries, blueberries, raspberries, avocados, carrots, garlic, ginger,
  peppers, cucumber, lettuce, salad, spinach, broccoli, cauliflower, cabbage, courgettes, mushrooms, celery, leeks,
  spring onions, sweet potatoes, chillies, basil, parsley, coriander, yoghurt, cream, sour cream, cream cheese, cheddar,
  mozzarella, parmesan, feta, oat milk, almond milk, soya milk, margarine, hummus, tofu, chicken, beef, mince, pork,
  bacon, ham, sausages, salami, fish, salmon, tuna, prawns, rolls, bagels, wraps, croissants, flour, sugar, salt, pepper,
  olive oil, vegetable oil, vinegar, soy sauce, ketchup, mayonnaise, mustard, pesto, honey, jam, peanut butter, cereal,
  oats, muesli, spaghetti, noodles, couscous, lentils, chickpeas, baked beans, tinned tomatoes, coconut milk, stock cubes,
  soup, olives, yeast, baking powder, nuts, raisins, biscuits, crackers, crisps, chocolate, ice cream, frozen peas, pizza,
  water, sparkling water, orange juice, apple juice, beer, wine, toilet roll, kitchen roll, paper towels, tissues,
  bin bags, foil, cling film, baking paper, washing-up liquid, dishwasher tablets, laundry detergent, sponges, batteries,
  light bulbs, soap, shampoo, conditioner, shower gel, toothpaste, deodorant, razors, tampons, plasters, paracetamol,
  nappies, baby wipes, cat food, dog food`
  .split(',')
  .map((name) => name.trim());
