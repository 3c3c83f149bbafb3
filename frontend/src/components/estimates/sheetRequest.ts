import type { Estimate, LineItem, SectionKey } from '@gablebid/domain';

/** The sheets of the Estimate tab. One is open at a time. */
export type SheetRequest =
  | { type: 'versions' | 'review' | 'repeatedWork' | 'breakdown' | 'adjustments' | 'markup' }
  | { type: 'addMenu' | 'newLine' | 'priceBook'; section?: SectionKey }
  | { type: 'sectionMenu' | 'renameSection'; section: SectionKey }
  | { type: 'line' | 'finalLine'; lineItem: LineItem }
  | { type: 'scopeItem'; scopeItemId: string };

export type OpenSheet = (request: SheetRequest) => void;

export interface EstimateSheetProps {
  estimate: Estimate;
  /** Replaces this sheet with another. */
  onOpenSheet: OpenSheet;
  onClose: () => void;
}
