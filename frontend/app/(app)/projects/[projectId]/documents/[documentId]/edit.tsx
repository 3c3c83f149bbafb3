import type { ReactNode } from 'react';

import { DocumentRouteScreen } from '@/components/documents/DocumentRouteScreen';
import { MarkdownEditor } from '@/components/documents/editor/MarkdownEditor';

export default function EditDocumentRoute(): ReactNode {
  return <DocumentRouteScreen Content={MarkdownEditor} requiresDraft />;
}
