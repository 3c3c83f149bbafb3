import { AppError, isPlanActive, LIMITS, type Organization } from '@gablebid/domain';
import type { Transaction } from 'firebase-admin/firestore';

import type { BackendContext } from '../context';

/** AI requests and usage counters are deleted by a Firestore TTL policy after this time. */
export const AI_RECORD_TTL_MS = 30 * 24 * 60 * 60 * 1000;

/**
 * Checks the plan and counts one request against the organization's local day.
 * It reads and then writes, so it follows every other read of `transaction`.
 */
export async function reserveAiUsage(
  { db, getNow }: BackendContext,
  transaction: Transaction,
  { id: orgId, planStatus, timeZone }: Organization,
): Promise<void> {
  if (!isPlanActive(planStatus)) {
    throw new AppError('plan_inactive', `planStatus of orgId ${orgId} is ${planStatus}.`);
  }
  // The en-CA locale formats dates as YYYY-MM-DD.
  const date = new Intl.DateTimeFormat('en-CA', { timeZone }).format(getNow());
  const reference = db.collection('aiUsage').doc(`${orgId}_${date}`);
  const requestCount: number = (await transaction.get(reference)).get('requestCount') ?? 0;
  const limit = LIMITS.dailyAiRequestCount[planStatus];
  if (requestCount >= limit) {
    throw new AppError('daily_limit_reached', `orgId ${orgId} made ${limit} requests on ${date}.`);
  }
  const expiresAt = new Date(getNow() + AI_RECORD_TTL_MS);
  transaction.set(reference, { orgId, date, requestCount: requestCount + 1, expiresAt });
}
