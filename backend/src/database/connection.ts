import type { ClientConfig } from 'pg';

export const CONNECTION_OPTIONS: ClientConfig = {
  application_name: 'twofold',
  connectionTimeoutMillis: 10_000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 30_000,
  // An instance that dies in mid-transaction must not keep a household locked.
  idle_in_transaction_session_timeout: 30_000,
};
