export { EraseCopyButton } from './components/EraseCopyButton';
export { ServerCheck } from './components/ServerCheck';
export { ReconnectFlow } from './ReconnectFlow';
export { SessionGate } from './SessionGate';
