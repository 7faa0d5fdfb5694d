import { LIMITS } from '@twofold/protocol';

const LIMIT = `${LIMITS.fileBytes / 2 ** 20} MB`;

/** Why a file's latest transfer failed, in words for the file's own row. */
export const FILE_PROBLEMS = {
  offline: 'Waiting for a connection',
  notUploadedYet: 'Waiting for the other phone to send it',
  tooLarge: `Not backed up: over ${LIMIT}`,
  storageFull: 'Not backed up: storage is full',
  damaged: 'It arrived damaged',
  phoneStorage: 'This phone could not read or save it. Free up some space',
} as const;

export type FileProblem = keyof typeof FILE_PROBLEMS;

export class FileTooLarge extends Error {
  constructor(fileName: string) {
    super(`“${fileName}” is over ${LIMIT}. Choose a smaller file.`);
  }
}
