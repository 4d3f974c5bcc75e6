// Keeps a name of 4-byte code points within the 255-byte limit of file systems.
const MAX_BASE_NAME_LENGTH = 50;

/** Replaces the characters that are unsafe in a file name or a file URL. */
export function createFileName(name: string, extension: string): string {
  const safeName = name.replace(/[\s\\/:*?"<>|#%.]+/g, ' ').trim();
  const baseName = Array.from(safeName).slice(0, MAX_BASE_NAME_LENGTH).join('');
  return `${baseName.trim() || 'Counter'}.${extension}`;
}
