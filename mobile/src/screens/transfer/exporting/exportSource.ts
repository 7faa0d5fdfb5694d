import type { Ports } from '../../../services/ports';
import { SESSION_KINDS, type Home } from '../../../services/session/home';
import type { SessionState } from '../../../services/session/state';
import type { Kind } from '../../../services/store/kind';
import { Records } from '../../../services/store/records';
import { Replica } from '../../../services/store/replica';

export interface ExportSource extends Pick<Home, 'records' | 'replica'> {
  /** Absent on a phone without keys, which cannot download files. */
  files?: Home['files'];
}

/** The open household, or else the stored one: records and files are not sealed on the phone, so they need no keys. */
export async function openExportSource(
  state: SessionState,
  ports: Pick<Ports, 'clock' | 'cryptography' | 'scheduler' | 'storage'>,
  kinds: readonly Kind[],
): Promise<ExportSource> {
  if (state.stage === 'open') return state.home;
  if (state.stage !== 'keysMissing' || !state.identity) throw new Error('This phone has no household to export.');
  const replica = await Replica.open(ports, [...SESSION_KINDS, ...kinds]);
  return { replica, records: new Records(replica, state.identity.memberId, ports) };
}
