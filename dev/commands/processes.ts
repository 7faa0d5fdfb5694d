import { type ChildProcess, spawn } from 'node:child_process';
import { join } from 'node:path';
import { repositoryRoot } from '../environment';

/** Workspace scripts that live and end together: when one stops, or on Ctrl-C, all of them do. */
export class Processes {
  private readonly groups = new Set<number>();

  constructor() {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP', 'exit']) process.on(signal, () => this.killAll());
  }

  run(workspace: string, command: string, env: Record<string, string | undefined> = {}): ChildProcess {
    // A process group of its own, so that stopping it reaches whatever it starts in turn.
    const child = spawn('npm', ['exec', '--call', command], {
      cwd: join(repositoryRoot, workspace),
      env: { ...process.env, ...env },
      stdio: ['ignore', 'inherit', 'inherit'],
      detached: true,
    });
    if (child.pid) this.groups.add(child.pid);
    child.on('exit', () => {
      if (this.groups.size > 0) process.exitCode = 1;
      this.killAll();
    });
    return child;
  }

  /** Uses SIGKILL: `nest start --watch` survives a SIGTERM that arrives during a restart and respawns the server. */
  killAll(): void {
    for (const group of this.groups) {
      try {
        process.kill(-group, 'SIGKILL');
      } catch {
        // Everything in that group has ended already.
      }
    }
    this.groups.clear();
  }
}
