/** Hermes provides `btoa`, which React Native's typings omit. */
declare function btoa(binaryString: string): string;

/** Stays below the engine's limit on the number of call arguments. */
const CHUNK_LENGTH = 8192;

export function encodeBase64(bytes: Uint8Array): string {
  const chunks: string[] = [];
  for (let offset = 0; offset < bytes.length; offset += CHUNK_LENGTH) {
    const chunk = bytes.subarray(offset, offset + CHUNK_LENGTH);
    chunks.push(String.fromCharCode(...chunk));
  }
  return btoa(chunks.join(''));
}
