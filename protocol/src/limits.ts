const KIB = 1024;
const MIB = 1024 * KIB;

/** AES-GCM adds a 12-byte nonce and a 16-byte tag. */
export const SEAL_OVERHEAD_BYTES = 28;

export const LIMITS = {
  members: 2,
  inviteDays: 7,
  sealedInviteBytes: 4 * KIB,
  sealedRecoveryBytes: KIB,
  /** One sealed record, before base64. */
  sealedRecordBytes: 128 * KIB,
  recordsPerPush: 500,
  /** The whole JSON body of a push. */
  pushBytes: MIB,
  recordsPerPage: 1000,
  /** The sealed bytes of one page. */
  pageBytes: MIB,
  /** One file, before sealing. */
  fileBytes: 25 * MIB,
  /** The minimum that a record or a file counts against its quota, so that a quota also bounds the row count. */
  minChargedRecordBytes: 128,
  minChargedFileBytes: 256,
  /** The fraction by which tombstones may exceed the record quota. */
  tombstoneQuotaMargin: 0.1,
} as const;

/** Whoever hosts a server can change these through its settings. */
export const DEFAULT_ALLOWANCES = {
  recordQuotaBytes: 500 * MIB,
  fileQuotaBytes: 5 * 1024 * MIB,
  callsPerKeyPerMinute: 1200,
  openCallsPerAddressPerMinute: 60,
} as const;
