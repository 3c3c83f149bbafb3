import { useMutation } from '@tanstack/react-query';
import { useEffect, useId, useRef, type ReactElement } from 'react';

import { Button } from './Button';
import { ErrorNotice } from './Notice';

interface ConfirmDialogProps {
  title: string;
  detail: string;
  confirmLabel: string;
  confirmVariant?: 'danger' | 'primary';
  /** A rejection is shown in the dialog, which then stays open. */
  onConfirm: () => Promise<unknown>;
  onClose: () => void;
}

/** Open while mounted. It closes through the DOM element, so that the browser restores the focus. */
export function ConfirmDialog({
  title,
  detail,
  confirmLabel,
  confirmVariant = 'danger',
  onConfirm,
  onClose,
}: ConfirmDialogProps): ReactElement {
  const detailId = useId();
  const dialogRef = useRef<HTMLDialogElement>(null);
  const closeDialog = (): void => dialogRef.current?.close();
  const confirmation = useMutation({ mutationFn: onConfirm, onSuccess: closeDialog });
  useEffect(() => dialogRef.current?.showModal(), []);
  return (
    <dialog ref={dialogRef} aria-label={title} aria-describedby={detailId} onClose={onClose}>
      <div className="stack">
        <h2>{title}</h2>
        <p id={detailId} className="secondary">
          {detail}
        </p>
        <ErrorNotice error={confirmation.error} />
        <div className="dialog-actions">
          <Button onClick={closeDialog}>Cancel</Button>
          <Button
            variant={confirmVariant}
            isBusy={confirmation.isPending}
            onClick={() => confirmation.mutate()}
          >
            {confirmLabel}
          </Button>
        </div>
      </div>
    </dialog>
  );
}
