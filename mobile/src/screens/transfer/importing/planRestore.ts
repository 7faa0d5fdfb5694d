import { householdKind, memberKind } from '../../../services/household/kinds';
import { SESSION_KINDS } from '../../../services/session/home';
import type { Edit } from '../../../services/store/entry';
import type { Kind } from '../../../services/store/kind';
import { counted } from '../../../utils/text';
import type { ImportNote } from '../../calendar/exports';
import { ARCHIVE_ERRORS, type Archive } from '../archive/readArchive';
import { IMPORT_ERRORS, type ImportContext, type RestorePlan } from './plan';

/** Accumulates what the review shows, without retaining the records. */
class RecordSummary {
  readonly householdNames: string[] = [];
  readonly members: RestorePlan['members'] = [];
  readonly countsByKindName = new Map<string, number>();
  unreadableCount = 0;
  hasPrivateRecords = false;
  hasNewRecords = false;
  private readonly ids = new Set<string>();
  private readonly kindsByName: Map<string, Kind>;

  constructor(private readonly context: ImportContext) {
    this.kindsByName = new Map([...SESSION_KINDS, ...context.kinds].map((kind) => [kind.name, kind]));
  }

  addEdit({ id, deleted, privateTo, content }: Edit): void {
    if (this.ids.has(id)) throw new Error(IMPORT_ERRORS.duplicateRecord);
    this.ids.add(id);
    if (deleted) return;

    const kind = this.kindsByName.get(content.kind);
    const isNewer = !kind || content.version > kind.version;
    if (isNewer && (kind === householdKind || kind === memberKind)) throw new Error(ARCHIVE_ERRORS.newerVersion);
    if (isNewer || !kind.schema.safeParse(content.fields).success) {
      this.unreadableCount++;
      return;
    }

    this.countsByKindName.set(kind.name, (this.countsByKindName.get(kind.name) ?? 0) + 1);
    if (kind === memberKind) this.members.push({ id, ...memberKind.schema.parse(content.fields) });
    if (kind === householdKind) this.householdNames.push(householdKind.schema.parse(content.fields).name);
    else if (privateTo) this.hasPrivateRecords = true;
    else if (!this.context.records?.get(kind, id)) this.hasNewRecords = true;
  }
}

function listSkippedFiles({ manifest, removedFiles }: Archive): ImportNote[] {
  return [
    ...manifest.missingFiles.map(({ path }) => ({ title: path, reason: 'It was not on the phone that exported.' })),
    ...removedFiles.map(({ path }) => ({ title: path, reason: 'It has been removed from the zip.' })),
  ];
}

function listWarnings({ unreadableCount }: RecordSummary): ImportNote[] {
  if (unreadableCount === 0) return [];
  const title = `${counted(unreadableCount, 'entry', 'entries')} from a newer Twofold`;
  return [{ title, reason: 'Restored, but hidden until you update the app.' }];
}

/** Reads all of `archive`, so that damage is found before anything on the phone changes. */
export async function planRestore(archive: Archive, context: ImportContext): Promise<RestorePlan> {
  const summary = new RecordSummary(context);
  await archive.copyContents({
    writeEdits: (edits) => Promise.resolve(edits.forEach((edit) => summary.addEdit(edit))),
    writeFile: () => Promise.resolve(),
    onProgress: context.onProgress,
    signal: context.signal,
  });

  const { householdNames, members, countsByKindName, hasPrivateRecords, hasNewRecords } = summary;
  const [householdName] = householdNames;
  if (!householdName || householdNames.length > 1 || members.length === 0) throw new Error(IMPORT_ERRORS.noHousehold);
  return {
    type: 'restore',
    archive,
    householdName,
    members,
    countsByKindName,
    fileCount: archive.manifest.files.length - archive.removedFiles.length,
    hasPrivateRecords,
    isAlreadyImported: !hasNewRecords,
    skipped: listSkippedFiles(archive),
    warnings: listWarnings(summary),
  };
}
