/** 60 code points are at most 240 bytes, and file systems allow 255. */
const MAX_NAME_LENGTH = 60;
const FALLBACK_NAME = 'Trip';

/** The trip's name without the characters that a file system or a file URL reserves. */
export function toFileName(tripName: string): string {
  const name = tripName.replace(/[\u0000-\u001f\s/\\:*?"<>|#%^`[\]{}]+/g, ' ');
  const shortName = [...name].slice(0, MAX_NAME_LENGTH).join('');
  return shortName.replace(/^[. ]+|[. ]+$/g, '') || FALLBACK_NAME;
}
