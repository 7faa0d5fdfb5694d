import { Injectable } from '@nestjs/common';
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

@Injectable()
export class AccessService {
  constructor(private readonly statements: PreparedStatementsService) {}

  async getStanding(keyHash: string): Promise<Standing> {
    const [row] = await this.statements.queryRows<DeviceRow>(FIND_DEVICE, [keyHash]);
    return row ? createStanding(row) : 'unauthorized';
  }

  /** Omits unknown keys. */
  async getStandings(keyHashes: string[]): Promise<Map<string, Standing>> {
    const rows = await this.statements.queryRows<DeviceRow>(FIND_DEVICES, [keyHashes]);
    return new Map(rows.map((row) => [row.keyHash, createStanding(row)]));
  }
}

function createStanding(row: DeviceRow): Standing {
  const { memberId, id, ownerId, partnerId, inviteExpiresAt, head } = row;
  if (id === null) return 'removed';
  const [position, recordBytes] = [Number(row.position), Number(row.recordBytes)];
  return { id: memberId, household: { id, ownerId, partnerId, inviteExpiresAt, head, position, recordBytes } };
}
