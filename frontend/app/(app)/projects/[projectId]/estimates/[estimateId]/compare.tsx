import type { ReactNode } from 'react';

import { EstimateRouteScreen } from '@/components/estimates/EstimateRouteScreen';
import { VersionComparison } from '@/components/estimates/versions/VersionComparison';

export default function CompareVersionsRoute(): ReactNode {
  return <EstimateRouteScreen title="Compare versions" Content={VersionComparison} />;
}
