export const DOCUMENT_TYPES = ['proposal', 'scope', 'project_doc'] as const;

export type DocumentType = (typeof DOCUMENT_TYPES)[number];

interface DocumentStructure {
  label: string;
  description: string;
  numberPrefix: string;
  /** An offer always has an estimate, prices and an expiry date. */
  isOffer: boolean;
  hasMeasurements: boolean;
  /** Printed above the signature lines. A type without an agreement has no terms either. */
  agreement: { title: string; statement: string } | null;
}

export const DOCUMENT_STRUCTURES: Record<DocumentType, DocumentStructure> = {
  proposal: {
    label: 'Proposal',
    description: 'Priced and ready to sign',
    numberPrefix: 'P',
    isOffer: true,
    hasMeasurements: false,
    agreement: {
      title: 'Acceptance',
      statement: 'By signing, you accept this proposal and authorize the work it describes.',
    },
  },
  scope: {
    label: 'Scope of work',
    description: 'Tasks and quantities',
    numberPrefix: 'S',
    isOffer: false,
    hasMeasurements: true,
    agreement: {
      title: 'Agreement',
      statement: 'By signing, both parties agree that this document describes the work to be done.',
    },
  },
  project_doc: {
    label: 'Project document',
    description: 'A record of the site visit',
    numberPrefix: 'D',
    isOffer: false,
    hasMeasurements: true,
    agreement: null,
  },
};
