export { recipeKind } from './kinds';
