const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/**
 * Returns the XP key of a label: the 32-bit FNV-1a hash of `text` without case, spaces or
 * separators. Every key is read at launch, so it must be short.
 */
export function getLabelAwardKey(text: string): string {
  const normalizedText = text.toLowerCase().replace(/[\s,;.]+/g, '');
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < normalizedText.length; index++) {
    hash = Math.imul(hash ^ normalizedText.charCodeAt(index), FNV_PRIME);
  }
  return `label:${(hash >>> 0).toString(36)}`;
}
