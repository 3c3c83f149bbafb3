import { isMemberAuthored, type Finding } from '@gablebid/domain';
import { compact, partition } from 'es-toolkit';

import { tokenizeText } from './modelText';

export type DetectedFinding = Pick<Finding, 'text' | 'category' | 'sourceCaptureIds'>;

const STOP_WORDS = new Set('a an the is are was there has have of on in at and'.split(' '));

/** Equal for texts that differ only in case, punctuation, word order, plurals or stop words. */
function buildFingerprint(text: string): string {
  const tokens = tokenizeText(text).filter((token) => !STOP_WORDS.has(token));
  // Numbers keep their order: "2 doors, 3 windows" is not "3 doors, 2 windows".
  const [numbers, words] = partition(tokens, (token) => /^\d/.test(token));
  return [...numbers, ...words.map((word) => word.replace(/s$/, '')).sort()].join(' ');
}

/** An analysis replaces only unedited AI findings, and only those whose captures it looked at again. */
export function isReplaceable(
  finding: Finding,
  unselectedCaptureIds: ReadonlySet<string>,
): boolean {
  return (
    !isMemberAuthored(finding) &&
    !finding.sourceCaptureIds.some((id) => unselectedCaptureIds.has(id))
  );
}

/** A finding that is detected again keeps its document, so that a teammate's queued edit still applies. */
export function mergeFindings(
  existingFindings: readonly Finding[],
  detectedFindings: readonly DetectedFinding[],
  unselectedCaptureIds: ReadonlySet<string>,
): { added: DetectedFinding[]; removed: Finding[] } {
  const detectedByFingerprint = new Map(
    detectedFindings.map((finding) => [buildFingerprint(finding.text), finding]),
  );
  const existingFingerprints = new Set(
    existingFindings.flatMap(({ text, generatedText }) =>
      compact([text, generatedText]).map(buildFingerprint),
    ),
  );
  return {
    added: [...detectedByFingerprint]
      .filter(([fingerprint]) => fingerprint && !existingFingerprints.has(fingerprint))
      .map(([, finding]) => finding),
    removed: existingFindings.filter(
      (finding) =>
        isReplaceable(finding, unselectedCaptureIds) &&
        !detectedByFingerprint.has(buildFingerprint(finding.text)),
    ),
  };
}
