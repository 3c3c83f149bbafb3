// At four bytes a character, the file name stays under the limit of 255 bytes.
const MAX_SUBJECT_LENGTH = 50;

/**
 * Builds "Proposal P-1001 - Elena Novak.pdf". `subject` is a user's text, so it loses the characters
 * that a path or URI reserves.
 */
export function buildSharedFileName(title: string, subject: string, extension: string): string {
  const characters = [...subject.replace(/[^\p{L}\p{M}\p{N}'’&-]+/gu, ' ')];
  const safeSubject = characters.slice(0, MAX_SUBJECT_LENGTH).join('').trim();
  return `${safeSubject ? `${title} - ${safeSubject}` : title}.${extension}`;
}
