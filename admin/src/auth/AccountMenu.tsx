import { signOut } from 'firebase/auth';
import { useState, type ReactElement } from 'react';
import { LogOut } from 'react-feather';

import { useFirebase } from '../api/useFirebase';
import { Button } from '../ui/Button';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { hasUnsavedChanges } from '../ui/unsavedChanges';

export function AccountMenu({ email }: { email: string | null }): ReactElement {
  const { auth } = useFirebase();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <div className="account">
      <span className="hint truncated">{email}</span>
      <Button
        icon={LogOut}
        onClick={() => (hasUnsavedChanges() ? setIsConfirming(true) : signOut(auth))}
      >
        Sign out
      </Button>
      {isConfirming && (
        <ConfirmDialog
          title="Sign out without saving?"
          detail="The changes that you have not saved will be lost."
          confirmLabel="Sign out"
          onConfirm={() => signOut(auth)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </div>
  );
}
