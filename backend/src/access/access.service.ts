import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import DataLoader from 'dataloader';
import { Repository } from 'typeorm';
import { type PreparedStatement, PreparedStatementsService } from '../database/prepared-statements.service';
import type { Household } from '../roster/household.entity';
import { Device } from './device.entity';
import type { Standing } from './member';

/** A device with its household's columns, which are null after a removal. pg returns a bigint as text. */
interface DeviceRow extends Omit<Household, 'id' | 'position' | 'recordBytes'> {
  keyHash: string;
  memberId: string;
  id: string | null;
  position: string;
  recordBytes: string;
}

const HOUSEHOLD_COLUMNS = ['id', 'ownerId', 'partnerId', 'inviteExpiresAt', 'head', 'position', 'recordBytes'];

export const KEYS_PER_QUERY = 250;

@Injectable()
export class AccessService {
  // Requests that arrive in one iteration of the event loop share a query. Nothing is cached.
  private readonly loader = new DataLoader((keyHashes: readonly string[]) => this.loadBatch(keyHashes), {
    batchScheduleFn: setImmediate,
    cache: false,
    maxBatchSize: KEYS_PER_QUERY,
  });

  private readonly singleKeyStatement: PreparedStatement;
  private readonly multiKeyStatement: PreparedStatement;

  constructor(
    @InjectRepository(Device) devices: Repository<Device>,
    private readonly statements: PreparedStatementsService,
  ) {
    // Two statements, because PostgreSQL plans `= ANY` again for each short array.
    this.singleKeyStatement = { name: 'find_device', text: buildDeviceQuery(devices, 'device.keyHash = $1') };
    this.multiKeyStatement = { name: 'find_devices', text: buildDeviceQuery(devices, 'device.keyHash = ANY ($1)') };
  }

  getStanding(keyHash: string): Promise<Standing> {
    return this.loader.load(keyHash);
  }

  /** Omits unknown keys. */
  async getStandings(keyHashes: readonly string[]): Promise<Map<string, Standing>> {
    const rows =
      keyHashes.length === 1
        ? await this.statements.queryRows<DeviceRow>(this.singleKeyStatement, [keyHashes[0]])
        : await this.statements.queryRows<DeviceRow>(this.multiKeyStatement, [keyHashes]);
    return new Map(rows.map((row) => [row.keyHash, createStanding(row)]));
  }

  private async loadBatch(keyHashes: readonly string[]): Promise<Standing[]> {
    const standings = await this.getStandings(keyHashes);
    return keyHashes.map((keyHash) => standings.get(keyHash) ?? 'unauthorized');
  }
}

/** Includes the household, which makes this the only query of an idle poll. */
function buildDeviceQuery(devices: Repository<Device>, condition: string): string {
  const query = devices
    .createQueryBuilder('device')
    .leftJoin('device.household', 'household')
    .select('device.keyHash', 'keyHash')
    .addSelect('device.memberId', 'memberId');
  for (const column of HOUSEHOLD_COLUMNS) query.addSelect(`household.${column}`, column);
  return query.where(condition).getQuery();
}

function createStanding(row: DeviceRow): Standing {
  const { memberId, id, ownerId, partnerId, inviteExpiresAt, head } = row;
  if (id === null) return 'removed';
  const [position, recordBytes] = [Number(row.position), Number(row.recordBytes)];
  return { id: memberId, household: { id, ownerId, partnerId, inviteExpiresAt, head, position, recordBytes } };
}
