export { plantKind } from './kinds';
