import type { Sample } from '@twofold/dev/sample/sample';
import { memberKind } from '@twofold/mobile/src/services/household/kinds';

const SENTENCE = 'A very long title that somebody pasted in from a message and never shortened. ';
/** The longest text that the forms accept. */
export const LONG_TITLE = SENTENCE.repeat(3).slice(0, 200).trim();
/** Has no line-break opportunity. */
export const LONG_WORD = 'Donaudampfschifffahrtselektrizitätenhauptbetriebswerk';

const TITLE_FIELDS = ['title', 'name', 'text', 'merchant', 'programme', 'location'];

/** Gives the first record of each kind `LONG_TITLE`, and the last one and the partner `LONG_WORD`. */
export const longTitlesSample: Sample = {
  kinds: [],
  fill({ owner: { records, replica }, partner }) {
    for (const kind of replica.kinds) {
      const replaceTitles = (record, title) => {
        const fieldNames = TITLE_FIELDS.filter((fieldName) => record?.[fieldName]);
        for (const fieldName of fieldNames) records.update(kind, record.id, { [fieldName]: title });
      };
      const kindRecords = records.all(kind);
      replaceTitles(kindRecords.at(-1), LONG_WORD);
      replaceTitles(kindRecords[0], LONG_TITLE);
    }
    records.update(memberKind, partner.records.memberId, { displayName: LONG_WORD });
  },
};
