import type { Ports } from '../ports';
import type { ReminderSource } from '../reminders/reminder';
import type { Kind } from '../store/kind';
import type { Records } from '../store/records';
import type { VoiceTarget } from '../voice/target';
import type { WidgetSource } from '../widgets/content';
import type { Home, HomePorts } from './home';
import type { Identity } from './identity';
import type { InviteProblem } from './invitation';
import type { Farewell, SentInvite } from './keyring';

export type SessionPorts = HomePorts &
  Pick<Ports, 'connectBackend' | 'fileStorage' | 'keychain' | 'region' | 'voice' | 'widgets'> & {
    notifications: Omit<Ports['notifications'], 'onTap'>;
  };

/** What the session needs of an area. */
export interface Module {
  /** Matched against the household's `hiddenModules`. */
  id?: string;
  kinds: readonly Kind[];
  seed?: (records: Records) => void;
  onSynced?: (records: Records, syncedAt: number, zone: string, serverTime: number) => void;
  getReminders?: ReminderSource;
  voiceTarget?: VoiceTarget;
  getWidgetBody?: WidgetSource;
}

export type SessionState =
  | { stage: 'starting' }
  /** The keys or the data could not be read or written. Nothing is assumed about them; `start` tries again. */
  | { stage: 'failed'; error: unknown }
  | { stage: 'onboarding'; farewell: Farewell | null }
  /** The phone holds a household's data but no keys. `identity` is null if its first sync never finished. */
  | { stage: 'keysMissing'; identity: Identity | null }
  /** An accepted invite is on its way to the server, unless `problem` says what stopped it. */
  | { stage: 'joining'; problem: InviteProblem | 'offline' | null }
  /** An export is being copied in. `progress` is from 0 to 1. */
  | { stage: 'restoring'; progress: number }
  | { stage: 'firstSync'; home: Home }
  /** The household's record and this member's are in `home`. `recoveryCode` is null unless the server holds it. */
  | {
      stage: 'open';
      home: Home;
      serverUrl: string;
      invite: SentInvite | null;
      recoveryCode: string | null;
      needsCodeReview: boolean;
    };
