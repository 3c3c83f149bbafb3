import type { EpochMs, OrganizationChild } from '../core';

export interface Lead extends OrganizationChild {
  callId: string;
  callerNumber: string;
  callerName: string | null;
  need: string | null;
  urgency: 'low' | 'normal' | 'urgent';
  transcript: string;
  recordingKey: string | null;
  status: 'new' | 'contacted' | 'converted' | 'spam' | 'closed';
  projectId: string | null;
  receivedAt: EpochMs;
}
