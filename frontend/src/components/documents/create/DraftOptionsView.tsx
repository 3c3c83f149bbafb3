import { formatDocumentName, type ProjectDocument } from '@gablebid/domain';
import { useState, type ReactNode } from 'react';

import { ActionButton, BottomBar, goBack, Notice, ScrollContent, TopBar } from '@/components/ui';

import { useUpdateDraft } from '../useUpdateDraft';
import { DocumentOptionFields } from './DocumentOptionFields';

export function DraftOptionsView({ document }: { document: ProjectDocument }): ReactNode {
  const updateDraft = useUpdateDraft(document);
  const [initialEstimateId] = useState(document.estimateId);
  return (
    <>
      <TopBar title="Prices and photos" subtitle={formatDocumentName(document)} />
      <ScrollContent>
        <DocumentOptionFields type={document.type} options={document} onChange={updateDraft} />
      </ScrollContent>
      <BottomBar>
        {document.estimateId === initialEstimateId ? null : (
          <Notice message="Check that the text still matches this estimate." />
        )}
        <ActionButton label="Done" onPress={goBack} />
      </BottomBar>
    </>
  );
}
