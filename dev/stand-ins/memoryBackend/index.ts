export { Faults, type Switches } from './faults';
export { MEMORY_SERVER_URL } from './invites';
export { MemoryServer } from './memoryServer';
