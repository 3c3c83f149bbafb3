import {
  formatPhoneNumber,
  isPlanActive,
  PLAN_STATUS_LABELS,
  type AdminOverview,
  type PlanStatus,
} from '@gablebid/domain';
import type { ReactElement } from 'react';
import { ExternalLink } from 'react-feather';

import type { Tone } from '../ui/Notice';

const PLAN_SUMMARIES: Record<PlanStatus, { tone: Tone; title: string }> = {
  trial: { tone: 'info', title: 'You are on a trial' },
  active: { tone: 'success', title: 'Your plan is active' },
  past_due: { tone: 'warning', title: 'A payment is past due' },
  canceled: { tone: 'danger', title: 'Your plan was canceled' },
};

export function SubscriptionCard({
  organization,
  billingUrl,
}: Pick<AdminOverview, 'organization' | 'billingUrl'>): ReactElement {
  const { planStatus, receptionistNumber } = organization;
  const { tone, title } = PLAN_SUMMARIES[planStatus];
  const isActive = isPlanActive(planStatus);
  return (
    <div className={`card card-tinted stack tone-${tone}`}>
      <div className="split">
        <div className="plan-summary">
          <span className="badge">{PLAN_STATUS_LABELS[planStatus]}</span>
          <h3>{title}</h3>
          <p className="secondary">
            {isActive
              ? 'Your team can use every AI feature.'
              : 'AI features are paused and calls go to voicemail. All of your work is still here.'}
          </p>
        </div>
        {billingUrl && (
          <a
            className={`button button-${isActive ? 'secondary' : 'primary'}`}
            href={billingUrl}
            target="_blank"
            rel="noreferrer"
          >
            <ExternalLink aria-hidden size={18} />
            Manage billing
          </a>
        )}
      </div>
      {!billingUrl && (
        <p className="hint">Online billing has not been set up for this service yet.</p>
      )}
      <dl className="fact">
        <dt className="hint">Receptionist number</dt>
        <dd>
          {receptionistNumber
            ? formatPhoneNumber(receptionistNumber, receptionistNumber)
            : 'Not assigned yet'}
        </dd>
      </dl>
    </div>
  );
}
