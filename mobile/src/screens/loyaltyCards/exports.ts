export { CATIMA_ERRORS, CATIMA_LIMITS } from './catima/limits';
export { parseCatimaExport, type CardImport, type ImportedCard, type SkippedCard } from './catima/parseCatimaExport';
export { importCards, planCardImport } from './edits/importCards';
export { loyaltyCardKind, type LoyaltyCard } from './kinds';
