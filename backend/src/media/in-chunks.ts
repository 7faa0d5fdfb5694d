const CHUNK_BYTES = 256 * 1024;

/** Regroups a stream into chunks of one size. They share one buffer, so each is good only until the next is asked for. */
export async function* inChunks(pieces: AsyncIterable<Buffer>): AsyncGenerator<Buffer> {
  const chunk = Buffer.alloc(CHUNK_BYTES);
  let filled = 0;

  for await (const piece of pieces) {
    for (let used = 0; used < piece.length;) {
      const copied = piece.copy(chunk, filled, used);
      used += copied;
      filled = (filled + copied) % CHUNK_BYTES;
      if (filled === 0) yield chunk;
    }
  }
  if (filled > 0) yield chunk.subarray(0, filled);
}
