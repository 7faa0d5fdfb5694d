export { findFreePort, LOOPBACK } from './ports';
export { type RunningServer, type ServerOptions, startServer } from './startServer';
