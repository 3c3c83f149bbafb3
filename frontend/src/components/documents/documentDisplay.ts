import type { DocumentStatus, DocumentType } from '@gablebid/domain';

import type { IconName } from '@/components/ui';
import type { Tone } from '@/theme';

export const DOCUMENT_TYPE_ICONS: Record<DocumentType, IconName> = {
  proposal: 'file-text',
  scope: 'clipboard',
  project_doc: 'folder',
};

export const DOCUMENT_STATUS_TONES: Record<DocumentStatus, Tone> = {
  draft: 'neutral',
  final: 'primary',
  sent: 'info',
};
