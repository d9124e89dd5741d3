/**
 * Regroups a byte stream into chunks of `chunkSize`; the last one can be shorter.
 * All chunks share one buffer, so each is valid only until the next is requested.
 */
export async function* splitIntoChunks(
  source: AsyncIterable<Buffer>,
  chunkSize: number
): AsyncGenerator<Buffer> {
  const chunk = Buffer.alloc(chunkSize)
  let chunkLength = 0
  for await (const data of source) {
    let dataOffset = 0
    while (dataOffset < data.length) {
      const copiedLength = data.copy(chunk, chunkLength, dataOffset)
      dataOffset += copiedLength
      chunkLength += copiedLength
      if (chunkLength === chunkSize) {
        yield chunk
        chunkLength = 0
      }
    }
  }
  if (chunkLength > 0) {
    yield chunk.subarray(0, chunkLength)
  }
}
