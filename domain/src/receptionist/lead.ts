import type { EpochMs, OrganizationChild, Trade } from '../core';
import { formatPhoneNumber } from './phoneNumbers';

export const LEAD_STATUSES = ['new', 'contacted', 'converted', 'closed', 'spam'] as const;

export type LeadStatus = (typeof LEAD_STATUSES)[number];

export const LEAD_STATUS_LABELS: Record<LeadStatus, string> = {
  new: 'New',
  contacted: 'Contacted',
  converted: 'Converted',
  closed: 'Closed',
  spam: 'Spam',
};

export const LEAD_URGENCIES = ['low', 'normal', 'urgent'] as const;

export type LeadUrgency = (typeof LEAD_URGENCIES)[number];

/** What the caller said: first verbatim, then as the language model extracted it. */
export interface LeadDetails {
  callerName: string | null;
  need: string | null;
  address: string | null;
  /** A number that the caller stated. A stored lead has it in E.164. */
  callbackNumber: string | null;
  /** Answers to the organization's questions. */
  answers: { question: string; answer: string }[];
}

/** Members change only `status`, and neither to nor from `converted`. */
export interface Lead extends OrganizationChild, LeadDetails {
  callId: string;
  /** The caller ID in E.164; empty when it was withheld. */
  callerNumber: string;
  trade: Trade | null;
  urgency: LeadUrgency;
  /** In the format of `formatCallTranscript`. */
  transcript: string;
  recordingKey: string | null;
  durationSeconds: number | null;
  isAfterHours: boolean;
  isVoicemail: boolean;
  /** `skipped` when the caller said nothing or the plan is inactive. */
  extractionState: 'pending' | 'done' | 'failed' | 'skipped';
  status: LeadStatus;
  projectId: string | null;
  /** The start of the call. */
  receivedAt: EpochMs;
}

export function getContactNumber({ callerNumber, callbackNumber }: Lead): string | null {
  return callerNumber || callbackNumber;
}

export function formatContactNumber(lead: Lead, homeNumber: string | null): string {
  const number = getContactNumber(lead);
  return number ? formatPhoneNumber(number, homeNumber) : 'Number withheld';
}

export function formatLeadTitle({ need, isVoicemail }: Lead): string {
  return need ?? (isVoicemail ? 'Voicemail' : 'Missed call');
}

/** The title of a notification or the subject of an e-mail. */
export function formatLeadAlertTitle(lead: Lead, homeNumber: string | null): string {
  const caller = lead.callerName ?? formatContactNumber(lead, homeNumber);
  return `${lead.urgency === 'urgent' ? 'Urgent' : 'New'} lead: ${caller}`;
}

/** Formats 72 as "1 min 12 s". */
export function formatCallDuration(durationSeconds: number): string {
  const minuteCount = Math.floor(durationSeconds / 60);
  return `${minuteCount > 0 ? `${minuteCount} min ` : ''}${durationSeconds % 60} s`;
}
