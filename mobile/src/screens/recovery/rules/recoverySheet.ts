import { createRecoveryLink, type RecoveryCredentials } from '../../../services/session/recoveryCode';

export interface RecoverySheet extends RecoveryCredentials {
  memberName: string;
  householdName: string;
  formattedDate: string;
}

const INSTRUCTIONS = 'On a new phone, open Twofold and choose “I already use Twofold”.';
const WARNING = 'Anyone who has this code can open your household, documents included. Keep it somewhere safe.';

const STYLE = `
  body { font: 12pt/1.5 system-ui, sans-serif; max-width: 34em; margin: 2em auto; padding: 0 1em; text-align: center; overflow-wrap: anywhere }
  svg { width: 45mm; height: 45mm; margin: 1em }
  .group { display: inline-block; margin: 0.25em; padding: 0.3em 0.6em; border: 1px solid; border-radius: 0.5em }
  .group code { display: block; font: bold 16pt ui-monospace, monospace }`;

/** The code and address come first, so that `findRecoveryDetails` cannot mistake a name for either. */
export function formatRecoveryNote(sheet: RecoverySheet): string {
  const { code, serverUrl } = sheet;
  return [`Twofold recovery code: ${code}`, `Server: ${serverUrl}`, formatOwner(sheet), '', INSTRUCTIONS, WARNING].join(
    '\n',
  );
}

/** Returns a printable HTML page. */
export async function renderRecoverySheet(sheet: RecoverySheet): Promise<string> {
  // Imported on demand: bwip-js is 2 MB.
  const { default: bwip } = await import('bwip-js/generic');
  const groups = sheet.code
    .split('-')
    .map((group, index) => `<span class="group"><small>${index + 1}</small><code>${group}</code></span>`);

  return `<!DOCTYPE html>
    <html lang="en-GB">
      <head><meta charset="utf-8"><title>Twofold recovery code</title><style>${STYLE}</style></head>
      <body>
        <h1>Twofold recovery code</h1>
        <p>${escapeHtml(formatOwner(sheet))}</p>
        ${bwip.toSVG({ bcid: 'qrcode', text: createRecoveryLink(sheet) })}
        <div>${groups.join('')}</div>
        <p>Server: <b>${escapeHtml(sheet.serverUrl)}</b></p>
        <p>${INSTRUCTIONS}</p>
        <p>${WARNING}</p>
      </body>
    </html>`;
}

function formatOwner({ memberName, householdName, formattedDate }: RecoverySheet): string {
  return `For ${memberName} in ${householdName}, saved ${formattedDate}`;
}

function escapeHtml(text: string): string {
  return text.replace(/[&<>]/g, (character) => `&#${character.charCodeAt(0)};`);
}
