export { EraseCopyButton } from './components/EraseCopyButton';
export { MessagePage } from './components/MessagePage';
export { ServerCheck } from './components/ServerCheck';
export { StepPage } from './components/StepPage';
export { ReconnectFlow } from './ReconnectFlow';
export { SessionGate } from './SessionGate';
