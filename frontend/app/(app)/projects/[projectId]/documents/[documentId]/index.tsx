import type { ReactNode } from 'react';

import { DocumentRouteScreen } from '@/components/documents/DocumentRouteScreen';
import { DocumentReview } from '@/components/documents/review/DocumentReview';

export default function DocumentRoute(): ReactNode {
  return <DocumentRouteScreen Content={DocumentReview} />;
}
