import { useDocuments } from '@/hooks/useDocuments';

export function useNewLeadCount(): number {
  return useDocuments('leads').filter(({ status }) => status === 'new').length;
}
