import { Injectable } from '@nestjs/common';
import DataLoader from 'dataloader';
import { PreparedStatementsService } from '../database/prepared-statements.service';
import type { Household } from '../roster/household.entity';
import type { Standing } from './member';

/** A device with its household's columns, which are null after a removal. pg returns a bigint as text. */
interface DeviceRow extends Omit<Household, 'id' | 'position' | 'recordBytes'> {
  keyHash: string;
  memberId: string;
  id: string | null;
  position: string;
  recordBytes: string;
}

// Includes the household, which makes this the only query of an idle poll.
const SELECT_DEVICES = `
  SELECT key_hash AS "keyHash", member_id AS "memberId", id, owner_id AS "ownerId", partner_id AS "partnerId",
    invite_expires_at AS "inviteExpiresAt", head, position, record_bytes AS "recordBytes"
  FROM devices LEFT JOIN households ON households.id = devices.household_id`;

// Separate from FIND_DEVICES, because PostgreSQL plans `= ANY` again for each short array.
const FIND_DEVICE = { name: 'find_device', text: `${SELECT_DEVICES} WHERE key_hash = $1` };
const FIND_DEVICES = { name: 'find_devices', text: `${SELECT_DEVICES} WHERE key_hash = ANY ($1)` };

export const KEYS_PER_QUERY = 250;

@Injectable()
export class AccessService {
  // Requests that arrive in one iteration of the event loop share a query. Nothing is cached.
  private readonly loader = new DataLoader((keyHashes: readonly string[]) => this.loadBatch(keyHashes), {
    batchScheduleFn: setImmediate,
    cache: false,
    maxBatchSize: KEYS_PER_QUERY,
  });

  constructor(private readonly statements: PreparedStatementsService) {}

  getStanding(keyHash: string): Promise<Standing> {
    return this.loader.load(keyHash);
  }

  /** Omits unknown keys. */
  async getStandings(keyHashes: readonly string[]): Promise<Map<string, Standing>> {
    const rows =
      keyHashes.length === 1
        ? await this.statements.queryRows<DeviceRow>(FIND_DEVICE, [keyHashes[0]])
        : await this.statements.queryRows<DeviceRow>(FIND_DEVICES, [keyHashes]);
    return new Map(rows.map((row) => [row.keyHash, createStanding(row)]));
  }

  private async loadBatch(keyHashes: readonly string[]): Promise<Standing[]> {
    const standings = await this.getStandings(keyHashes);
    return keyHashes.map((keyHash) => standings.get(keyHash) ?? 'unauthorized');
  }
}

function createStanding(row: DeviceRow): Standing {
  const { memberId, id, ownerId, partnerId, inviteExpiresAt, head } = row;
  if (id === null) return 'removed';
  const [position, recordBytes] = [Number(row.position), Number(row.recordBytes)];
  return { id: memberId, household: { id, ownerId, partnerId, inviteExpiresAt, head, position, recordBytes } };
}
