import { getErrorMessage } from '@gablebid/domain';
import type { ReactElement, ReactNode } from 'react';
import { AlertCircle, CheckCircle, Info } from 'react-feather';

const ICONS_BY_TONE = {
  success: CheckCircle,
  info: Info,
  warning: AlertCircle,
  danger: AlertCircle,
};

export type Tone = keyof typeof ICONS_BY_TONE;

interface NoticeProps {
  tone: Tone;
  action?: ReactElement;
  children: ReactNode;
}

export function Notice({ tone, action, children }: NoticeProps): ReactElement {
  const ToneIcon = ICONS_BY_TONE[tone];
  return (
    <div role={tone === 'danger' ? 'alert' : 'status'} className={`notice tone-${tone}`}>
      <ToneIcon aria-hidden size={18} />
      <p>{children}</p>
      {action}
    </div>
  );
}

export function ErrorNotice({ error }: { error: Error | null }): ReactElement | null {
  return error && <Notice tone="danger">{getErrorMessage(error)}</Notice>;
}
