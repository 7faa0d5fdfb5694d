export { getMealTitle } from './edits/recipes';
export { mealsByWeek, mealSlotKind, recipeKind, type MealSlot, type Recipe } from './kinds';
export { formatRecipeText } from './rules/recipeText';
export { searchRecipes } from './rules/search';
