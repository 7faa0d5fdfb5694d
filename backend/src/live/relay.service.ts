import { Injectable, type OnApplicationShutdown, type OnModuleInit } from '@nestjs/common';
import { randomUUID } from 'node:crypto';
import { Client } from 'pg';
import { Subject } from 'rxjs';
import { CONNECTION_OPTIONS } from '../database/connection';
import { PreparedStatementsService } from '../database/prepared-statements.service';
import { logFault } from '../logging/log-fault';
import { Settings } from '../settings/settings';

export interface Notice {
  householdId: string;
  commitId: string | null;
}

const CHANNEL = 'twofold_commits';
const NOTIFY = { name: 'notify', text: 'SELECT pg_notify($1, $2)' };
const BATCH_MS = 10;
// A notification holds under 8,000 bytes, and a notice takes 74.
const NOTICES_PER_NOTIFICATION = 100;
const RECONNECT_MS = 1000;

/**
 * Tells other instances of commits through PostgreSQL. It does so after the commit and in batches, because NOTIFY
 * takes a lock on the whole database server until its transaction ends.
 */
@Injectable()
export class RelayService implements OnModuleInit, OnApplicationShutdown {
  /** What other instances have committed. */
  readonly notices = new Subject<Notice>();
  /** Fires when listening resumes after a time in which notices were missed. */
  readonly gaps = new Subject<void>();

  private readonly instanceId = randomUUID();
  private readonly unsent: string[] = [];
  private listener: Client | null = null;
  private batchTimer: NodeJS.Timeout | undefined;
  private reconnectTimer: NodeJS.Timeout | undefined;

  constructor(
    private readonly statements: PreparedStatementsService,
    private readonly settings: Settings,
  ) {}

  onModuleInit(): Promise<void> {
    return this.listen();
  }

  async onApplicationShutdown(): Promise<void> {
    const { listener } = this;
    this.listener = null;
    clearTimeout(this.reconnectTimer);
    await Promise.all([this.sendBatch(), listener?.end()]);
  }

  tell({ householdId, commitId }: Notice): void {
    this.unsent.push(commitId ? `${householdId}:${commitId}` : householdId);
    this.batchTimer ??= setTimeout(() => void this.sendBatch(), BATCH_MS);
  }

  private async sendBatch(): Promise<void> {
    clearTimeout(this.batchTimer);
    this.batchTimer = undefined;
    const batch = this.unsent.splice(0);
    while (batch.length > 0) {
      const payload = [this.instanceId, ...batch.splice(0, NOTICES_PER_NOTIFICATION)].join(' ');
      await this.statements
        .queryRows(NOTIFY, [CHANNEL, payload])
        .catch((error: unknown) => logFault('Other instances could not be told of commits', error));
    }
  }

  private hear(payload = ''): void {
    const [sender, ...notices] = payload.split(' ');
    if (sender === this.instanceId) return;
    for (const notice of notices) {
      const [householdId = '', commitId = null] = notice.split(':');
      this.notices.next({ householdId, commitId });
    }
  }

  private async listen(): Promise<void> {
    const listener = new Client({
      ...CONNECTION_OPTIONS,
      application_name: 'twofold listener',
      connectionString: this.settings.DATABASE_URL,
    });
    this.listener = listener;
    listener.on('notification', ({ payload }) => this.hear(payload));
    listener.on('error', (error) => this.replace(listener, error));
    try {
      await listener.connect();
      await listener.query(`LISTEN ${CHANNEL}`);
      this.gaps.next();
    } catch (error) {
      this.replace(listener, error);
    }
  }

  private replace(listener: Client, error: unknown): void {
    // One lost connection can report several errors.
    if (this.listener !== listener) return;
    this.listener = null;
    logFault('Cannot listen for other instances', error);
    void listener.end();
    this.reconnectTimer = setTimeout(() => void this.listen(), RECONNECT_MS);
  }
}
