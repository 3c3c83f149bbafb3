import type { ReactNode } from 'react';

import { DraftOptionsView } from '@/components/documents/create/DraftOptionsView';
import { DocumentRouteScreen } from '@/components/documents/DocumentRouteScreen';

export default function DocumentOptionsRoute(): ReactNode {
  return <DocumentRouteScreen Content={DraftOptionsView} requiresDraft />;
}
