export { ServerCheck } from './components/ServerCheck';
export { SessionGate } from './SessionGate';
