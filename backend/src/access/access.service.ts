import { Injectable } from '@nestjs/common';
import { InjectRepository } from '@nestjs/typeorm';
import { Repository } from 'typeorm';
import { Device } from './device.entity';
import type { Standing } from './member';

@Injectable()
export class AccessService {
  constructor(@InjectRepository(Device) private readonly devices: Repository<Device>) {}

  async standingOf(keyHash: string): Promise<Standing> {
    return (await this.standingsOf([keyHash])).get(keyHash) ?? 'unauthorized';
  }

  /** Leaves unknown keys out. The household comes along, which makes this the only query of an idle poll. */
  async standingsOf(keyHashes: string[]): Promise<Map<string, Standing>> {
    const devices = await this.devices
      .createQueryBuilder('device')
      .leftJoinAndSelect('device.household', 'household')
      .where('device.keyHash = ANY(:keyHashes)', { keyHashes })
      .getMany();
    return new Map(
      devices.map(({ keyHash, memberId, household }) => [keyHash, household ? { id: memberId, household } : 'removed']),
    );
  }
}
