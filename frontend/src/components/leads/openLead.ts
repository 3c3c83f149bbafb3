import { router } from 'expo-router';

export function openLead(leadId: string): void {
  router.push(`/leads/${leadId}`);
}
