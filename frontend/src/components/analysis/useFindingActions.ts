import type { Finding, FindingFields } from '@gablebid/domain';

import { showUndoToast } from '@/components/ui';
import { useCreateProjectChild, useWrite } from '@/hooks/useWrite';
import { buildCreate, buildDelete, buildUpdate } from '@/store/writes';

interface FindingActions {
  addFinding: (fields: FindingFields) => void;
  editFinding: (finding: Finding, fields: FindingFields) => void;
  deleteFinding: (finding: Finding) => void;
}

export function useFindingActions(projectId: string): FindingActions {
  const write = useWrite();
  const createProjectChild = useCreateProjectChild();

  function restoreFinding(finding: Finding): void {
    // The rules accept a new document only in the name of the member who writes it.
    const { createdBy } = createProjectChild(projectId);
    write('Restore a finding', [buildCreate('findings', { ...finding, createdBy })]);
  }

  return {
    addFinding(fields) {
      const finding = {
        ...createProjectChild(projectId),
        ...fields,
        sourceCaptureIds: [],
        aiGenerated: false,
        edited: false,
      };
      write('Add a finding', [buildCreate('findings', finding)]);
    },
    editFinding(finding, fields) {
      if (fields.text === finding.text && fields.category === finding.category) return;
      write('Edit a finding', [buildUpdate('findings', finding, { ...fields, edited: true })]);
    },
    deleteFinding(finding) {
      write('Delete a finding', [buildDelete('findings', finding)]);
      showUndoToast('Finding deleted', () => restoreFinding(finding));
    },
  };
}
