export { CATIMA_ERRORS, CATIMA_LIMITS } from './catima/limits';
export { parseCatimaExport, type CardImport } from './catima/parseCatimaExport';
export { importCards, planCardImport } from './edits/importCards';
export { loyaltyCardKind } from './kinds';
