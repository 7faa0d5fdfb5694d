import type { Cipher } from '@twofold/mobile/src/services/ports/cryptography';
import type { Home } from '@twofold/mobile/src/services/session/home';
import { defineKind } from '@twofold/mobile/src/services/store/kind';
import { createCipheriv, createDecipheriv, hash, randomBytes } from 'node:crypto';
import { onTestFinished } from 'vitest';
import { z } from 'zod';
import type { MemoryServer } from '../stand-ins/memoryBackend';
import { pairedPhones, type PairedPhone } from './pairedPhones';

export const paperKind = defineKind({
  name: 'paper',
  version: 1,
  schema: z.object({ fileRef: z.string().nullable() }),
  files: ({ fileRef }) => [fileRef],
});

export interface FilePhone extends PairedPhone, Home {
  /** Adds a file and the record that holds it. */
  addPaper(bytes: Uint8Array): Promise<{ fileId: string; recordId: string }>;
}

// Web Crypto ends on another thread, which fake timers cannot wait for.
function cipherOnThisThread(key: Uint8Array): Cipher {
  const open: Cipher['open'] = (sealed, label) =>
    new Promise((resolve) => {
      const decipher = createDecipheriv('aes-256-gcm', key, sealed.subarray(0, 12));
      decipher.setAAD(Buffer.from(label)).setAuthTag(sealed.subarray(-16));
      resolve(new Uint8Array(Buffer.concat([decipher.update(sealed.subarray(12, -16)), decipher.final()])));
    });
  return {
    seal(plain, label) {
      const nonce = randomBytes(12);
      const cipher = createCipheriv('aes-256-gcm', key, nonce).setAAD(Buffer.from(label));
      return Promise.resolve(Buffer.concat([nonce, cipher.update(plain), cipher.final(), cipher.getAuthTag()]));
    },
    open,
    openBase64: (sealed, label) => open(Buffer.from(sealed, 'base64'), label),
  };
}

export async function launchFilePhone(phone: PairedPhone): Promise<FilePhone> {
  const { ports } = phone;
  ports.cryptography = {
    ...ports.cryptography,
    cipherFor: (key) => Promise.resolve(cipherOnThisThread(key)),
    computeSha256: (bytes) => Promise.resolve(hash('sha256', bytes, 'buffer')),
  };
  const home = await phone.launch();
  onTestFinished(() => {
    ports.faults.clear();
    return home.close();
  });

  return {
    ...phone,
    ...home,
    async addPaper(bytes) {
      const fileId = await home.files.addBytes('Paper.pdf', bytes);
      return { fileId, recordId: home.records.create(paperKind, { fileRef: fileId }) };
    },
  };
}

/** Two launched phones whose records hold files. Neither syncs by itself yet. */
export async function filePhones(): Promise<{ server: MemoryServer; ada: FilePhone; ben: FilePhone }> {
  const { server, phones } = await pairedPhones([paperKind]);
  return { server, ada: await launchFilePhone(phones[0]), ben: await launchFilePhone(phones[1]) };
}

export async function liveFilePhones(): ReturnType<typeof filePhones> {
  const pair = await filePhones();
  pair.ada.keepInSync();
  pair.ben.keepInSync();
  return pair;
}
