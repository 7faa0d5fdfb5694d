export { CodeReviewGate } from './CodeReviewGate';
export { MovePhoneScreen } from './MovePhoneScreen';
export { ReconnectScreen } from './ReconnectScreen';
export { RecoveryCodeScreen } from './RecoveryCodeScreen';
