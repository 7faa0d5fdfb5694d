import { CreateTables1799350000000 } from './1799350000000-create-tables';
import { CreatePush1799350000001 } from './1799350000001-create-push';
import { CreateRecoveryEntries1799350000002 } from './1799350000002-create-recovery-entries';
import { BoundRecordStorage1799350000003 } from './1799350000003-bound-record-storage';

export const MIGRATIONS = [
  CreateTables1799350000000,
  CreatePush1799350000001,
  CreateRecoveryEntries1799350000002,
  BoundRecordStorage1799350000003,
];
