import { createStore } from 'zustand/vanilla';
import { pendingJobs, type Job } from './jobs';
import type { FileProblem } from './problems';
import { runJob, type TransferParts } from './transfer';
import { Turns } from './turns';

export interface QueueState {
  /** By file id. Null until the first survey. */
  jobs: ReadonlyMap<string, Job> | null;
  problems: ReadonlyMap<string, FileProblem>;
  moving: { fileId: string; progress: number } | null;
}

export interface Attempt {
  fileId: string;
  problem: FileProblem | null;
}

export type Choose = (ready: Job[]) => Job | undefined;

/** Moves one file at a time, so that only one is ever in memory. */
export class FileQueue {
  readonly state = createStore<QueueState>(() => ({ jobs: null, problems: new Map(), moving: null }));
  readonly turns = new Turns();
  private current: AbortController | null = null;
  private hold: Promise<unknown> | null = null;
  private isClosed = false;

  constructor(private readonly parts: TransferParts) {}

  /** Works out afresh what has to move. */
  async survey(): Promise<void> {
    await this.load();
    this.listJobs();
  }

  /** Waits its turn and runs the job that `choose` picks. Null if it picks none; rejects if storage cannot be read. */
  run(choose: Choose): Promise<Attempt | null> {
    return this.turns.take(async () => {
      await this.load();
      while (this.hold) await this.hold;
      if (this.isClosed) return null;

      const mayUpload = !this.parts.references.hasUnsentTombstone();
      const job = choose(this.listJobs().filter(({ direction }) => mayUpload || direction === 'down'));
      return job ? this.attempt(job) : null;
    });
  }

  /** Breaks off the transfer under way. Its job stays in the queue. */
  interrupt(): void {
    this.current?.abort();
  }

  holdUntil(moment: Promise<unknown>): void {
    this.interrupt();
    const hold: Promise<unknown> = moment.finally(() => {
      if (this.hold === hold) this.hold = null;
    });
    this.hold = hold;
  }

  close(): Promise<void> {
    this.isClosed = true;
    this.interrupt();
    return this.turns.finished();
  }

  private async load(): Promise<void> {
    await Promise.all([this.parts.local.load(), this.parts.ledger.load()]);
  }

  private listJobs(): Job[] {
    const jobs = pendingJobs(this.parts);
    const problems = new Map([...this.state.getState().problems].filter(([fileId]) => jobs.has(fileId)));
    this.state.setState({ jobs, problems });
    return [...jobs.values()];
  }

  private async attempt(job: Job): Promise<Attempt> {
    const { fileId } = job;
    const controller = (this.current = new AbortController());
    const onProgress = (progress: number): void => {
      if (this.current === controller) this.state.setState({ moving: { fileId, progress } });
    };

    onProgress(0);
    const failure = await runJob(this.parts, job, { onProgress, signal: controller.signal });
    const problem = controller.signal.aborted ? null : failure;
    const problems = new Map(this.state.getState().problems);
    if (problem) problems.set(fileId, problem);
    else problems.delete(fileId);

    this.current = null;
    this.state.setState({ moving: null, problems });
    this.listJobs();
    return { fileId, problem };
  }
}
