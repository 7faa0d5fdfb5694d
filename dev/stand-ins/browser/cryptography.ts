import { LIMITS } from '@twofold/protocol';
import { createWebCryptography } from '../webCryptography';

const sealedBuffer = new Uint8Array(LIMITS.sealedRecordBytes);

/** Like the phone, it decodes a record's base64 natively, without a new buffer. Node 20 has no `setFromBase64`. */
export const browserCryptography = createWebCryptography((base64) =>
  sealedBuffer.subarray(0, sealedBuffer.setFromBase64(base64).written),
);
