import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Interval } from '@nestjs/schedule';
import type { WebSocket } from 'ws';
import { AccessService, KEYS_PER_QUERY } from '../access/access.service';
import { CommitsService } from '../commits/commits.service';
import { frameOf, type News } from '../commits/news';
import { logFault } from '../logging/log-fault';
import { PullService } from '../sync/pull.service';
import { hangUp, Line } from './line';
import { RelayService, type Notice } from './relay.service';

const HEARTBEAT_MS = 30_000;

const reportMiss = (error: unknown): void => logFault('Sockets could not be brought up to date', error);

/** This instance's open sockets by household, and what is sent to them. */
@Injectable()
export class SwitchboardService implements OnModuleInit {
  private readonly households = new Map<string, { lines: Set<Line>; relayed: Promise<void> }>();

  constructor(
    private readonly access: AccessService,
    private readonly commits: CommitsService,
    private readonly pulls: PullService,
    private readonly relay: RelayService,
  ) {}

  onModuleInit(): void {
    this.commits.news.subscribe((news) => this.broadcastNews(news));
    this.relay.notices.subscribe((notice) => this.queue(notice));
    this.relay.gaps.subscribe(() => void this.recheck(this.allLines()).catch(reportMiss));
  }

  async connect(socket: WebSocket, keyHash: string): Promise<void> {
    const standing = await this.access.getStanding(keyHash);
    if (typeof standing === 'string') return hangUp(socket, standing);
    if (socket.readyState !== socket.OPEN) return;

    const { id } = standing.household;
    const line = new Line(socket, standing.id, keyHash);
    const household = this.households.get(id) ?? { lines: new Set(), relayed: Promise.resolve() };
    this.households.set(id, household);
    household.lines.add(line);
    socket.on('close', () => {
      household.lines.delete(line);
      if (household.lines.size === 0) this.households.delete(id);
    });

    line.update(standing);
    // A commit during the first look, even this member's removal, was told before the line was there to hear it.
    await this.recheck([line]);
  }

  /** Drops dead sockets, and makes up for a notice that was lost because its instance died. */
  @Interval(HEARTBEAT_MS)
  async beat(): Promise<void> {
    const lines = this.allLines();
    for (const line of lines) line.ping();
    await this.recheck(lines).catch(reportMiss);
  }

  private broadcastNews({ householdId, frame, upToDateMemberId }: News): void {
    const lines = this.linesOf(householdId);
    if (frame) {
      for (const line of lines) {
        if (line.memberId === upToDateMemberId) line.skipFrame(frame);
        else line.send(frame);
      }
    } else {
      this.recheck(lines).catch(reportMiss);
    }
    this.relay.tell({ householdId, commitId: frame?.head ?? null });
  }

  // One at a time for a household, since a frame out of order costs the phone a pull.
  private queue(notice: Notice): void {
    const household = this.households.get(notice.householdId);
    if (household) household.relayed = household.relayed.then(() => this.passOn(notice)).catch(reportMiss);
  }

  private async passOn({ householdId, commitId }: Notice): Promise<void> {
    const lines = this.linesOf(householdId);
    const commit = commitId && (await this.commits.find(householdId, commitId));
    if (!commit) return this.recheck(lines);

    const { id: head, position, previousId, previousPosition } = commit;
    const [records, standings] = await Promise.all([
      this.pulls.between(householdId, previousPosition, position),
      this.access.getStandings(lines.map(({ keyHash }) => keyHash)),
    ]);
    for (const line of lines) {
      const standing = standings.get(line.keyHash) ?? 'unauthorized';
      if (typeof standing === 'string') line.update(standing);
      else line.send(frameOf({ ...standing.household, head, position }, previousId, records));
    }
  }

  private async recheck(lines: Line[]): Promise<void> {
    for (let start = 0; start < lines.length; start += KEYS_PER_QUERY) {
      const batch = lines.slice(start, start + KEYS_PER_QUERY);
      const standings = await this.access.getStandings(batch.map(({ keyHash }) => keyHash));
      for (const line of batch) line.update(standings.get(line.keyHash) ?? 'unauthorized');
    }
  }

  private linesOf(householdId: string): Line[] {
    return [...(this.households.get(householdId)?.lines ?? [])];
  }

  private allLines(): Line[] {
    return [...this.households.values()].flatMap(({ lines }) => [...lines]);
  }
}
