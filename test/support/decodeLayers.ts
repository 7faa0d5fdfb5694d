const ENCODINGS = [
  { encoding: 'hex', run: /[\da-f]{8,}/gi, alignments: [0, 1] },
  { encoding: 'base64', run: /[\w+/-]{8,}/g, alignments: [0, 1, 2, 3] },
] as const;

/** Returns `bytes` and its hex and base64 substrings, decoded recursively up to `depth` layers. */
export function decodeLayers(bytes: Buffer, depth = 3): Buffer[] {
  if (depth === 0) return [bytes];
  const text = bytes.toString('latin1');
  const decoded = ENCODINGS.flatMap(({ encoding, run, alignments }) =>
    (text.match(run) ?? []).flatMap((found) => alignments.map((skip) => Buffer.from(found.slice(skip), encoding))),
  );
  return [bytes, ...decoded.flatMap((inner) => decodeLayers(inner, depth - 1))];
}
