import type { ComponentProps, ReactElement } from 'react';
import type { Icon } from 'react-feather';

interface ButtonProps extends ComponentProps<'button'> {
  variant?: 'primary' | 'secondary' | 'danger' | 'text';
  icon?: Icon;
  isBusy?: boolean;
}

export function Button({
  variant = 'secondary',
  icon: ButtonIcon,
  isBusy = false,
  onClick,
  children,
  ...buttonProps
}: ButtonProps): ReactElement {
  return (
    <button
      type="button"
      className={`button button-${variant}`}
      // The `disabled` attribute would drop the keyboard focus.
      aria-disabled={isBusy}
      onClick={isBusy ? (event) => event.preventDefault() : onClick}
      {...buttonProps}
    >
      {isBusy ? <span className="spinner" /> : ButtonIcon && <ButtonIcon aria-hidden size={18} />}
      {children}
    </button>
  );
}
