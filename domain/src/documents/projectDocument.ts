import type { ProjectChild } from '../core';

export interface ProjectDocument extends ProjectChild {
  type: 'proposal' | 'scope' | 'project_doc';
  markdown: string;
  estimateId: string | null;
  pdfKey: string | null;
  status: 'draft' | 'final' | 'sent';
}
