import type { Ports } from '../../../services/ports';
import type { Home } from '../../../services/session/home';
import type { Session } from '../../../services/session/session';
import { Records } from '../../../services/store/records';

export interface ExportSource extends Pick<Home, 'records' | 'replica'> {
  /** Absent on a phone without keys, which cannot download files. */
  files?: Home['files'];
  /** Absent like `files`. */
  syncer?: Home['syncer'];
}

/** The open household, or else the stored one: records and files are not sealed on the phone, so they need no keys. */
export async function openExportSource(
  session: Session,
  ports: Pick<Ports, 'clock' | 'cryptography'>,
): Promise<ExportSource> {
  const state = session.state.getState();
  if (state.stage === 'open') return state.home;
  if (state.stage !== 'keysMissing' || !state.identity) throw new Error('This phone has no household to export.');
  const replica = await session.openReadOnlyReplica();
  return { replica, records: new Records(replica, state.identity.memberId, ports) };
}
