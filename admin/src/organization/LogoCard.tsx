import { LOGO_CONTENT_TYPES, LOGO_LIMITS } from '@gablebid/domain';
import { useMutation } from '@tanstack/react-query';
import { useRef, useState, type ChangeEvent, type ReactElement } from 'react';
import { Image as ImageIcon, Upload } from 'react-feather';

import { readLogoFile } from './readLogoFile';
import { useCallable } from '../api/useCallable';
import { Button } from '../ui/Button';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { ErrorNotice } from '../ui/Notice';

export function LogoCard({ logoUrl }: { logoUrl: string | null }): ReactElement {
  const fileInputRef = useRef<HTMLInputElement>(null);
  const [isConfirmingRemoval, setIsConfirmingRemoval] = useState(false);
  const { mutateAsync: uploadLogo } = useCallable('uploadLogo');
  const upload = useMutation({
    mutationFn: async (file: File) => uploadLogo({ imageBase64: await readLogoFile(file) }),
  });
  const removal = useCallable('removeLogo', () => upload.reset());

  function uploadSelectedFile({ target }: ChangeEvent<HTMLInputElement>): void {
    const file = target.files?.[0];
    if (file) upload.mutate(file);
    // Otherwise choosing the same file after a failure fires no change event.
    target.value = '';
  }

  return (
    <div className="card stack">
      <div className="logo-layout">
        {logoUrl ? (
          <img className="logo-preview" src={logoUrl} alt="Your logo" />
        ) : (
          <span className="logo-preview logo-empty hint">
            <ImageIcon aria-hidden size={22} />
            No logo yet
          </span>
        )}
        <div className="row-text">
          <h3>Logo</h3>
          <p className="hint">
            PNG, JPEG or WebP, up to {LOGO_LIMITS.maxMegabytes} MB. It is printed on white.
          </p>
        </div>
        <div className="chips">
          <Button
            icon={Upload}
            isBusy={upload.isPending}
            onClick={() => fileInputRef.current?.click()}
          >
            {logoUrl ? 'Replace' : 'Upload logo'}
          </Button>
          {logoUrl && (
            <Button aria-label="Remove logo" onClick={() => setIsConfirmingRemoval(true)}>
              Remove
            </Button>
          )}
        </div>
      </div>
      <input
        ref={fileInputRef}
        hidden
        type="file"
        accept={LOGO_CONTENT_TYPES.join()}
        onChange={uploadSelectedFile}
      />
      <ErrorNotice error={upload.error} />
      {isConfirmingRemoval && (
        <ConfirmDialog
          title="Remove your logo?"
          detail="New documents will show only your business name. Final documents keep their logo."
          confirmLabel="Remove"
          onConfirm={() => removal.mutateAsync({})}
          onClose={() => setIsConfirmingRemoval(false)}
        />
      )}
    </div>
  );
}
