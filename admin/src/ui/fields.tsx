import { useId, type AriaAttributes, type ComponentProps, type ReactElement } from 'react';
import { ChevronDown } from 'react-feather';
import { useFormContext, useFormState, type UseFormRegisterReturn } from 'react-hook-form';

interface FieldProps {
  /** A field of the enclosing `FormProvider`. */
  name: string;
  label: string;
  hint?: string;
}

type ControlProps = UseFormRegisterReturn & AriaAttributes & { id: string };

function Field({
  name,
  label,
  hint,
  renderControl,
}: FieldProps & { renderControl: (props: ControlProps) => ReactElement }): ReactElement {
  const id = useId();
  const { register, getFieldState } = useFormContext();
  const { error } = getFieldState(name, useFormState({ name }));
  const description = error?.message ?? hint;
  const descriptionId = description && `${id}-description`;
  return (
    <div className="field">
      <label htmlFor={id}>{label}</label>
      {renderControl({
        ...register(name),
        id,
        'aria-invalid': Boolean(error),
        'aria-describedby': descriptionId,
      })}
      {description && (
        <p id={descriptionId} className={error ? 'field-error' : 'hint'}>
          {description}
        </p>
      )}
    </div>
  );
}

export function TextField({
  name,
  label,
  hint,
  ...inputProps
}: FieldProps & ComponentProps<'input'>): ReactElement {
  return (
    <Field
      name={name}
      label={label}
      hint={hint}
      renderControl={(props) => <input {...inputProps} {...props} />}
    />
  );
}

export function TextAreaField({
  rows,
  ...fieldProps
}: FieldProps & { rows: number }): ReactElement {
  return <Field {...fieldProps} renderControl={(props) => <textarea rows={rows} {...props} />} />;
}

export function Select(props: ComponentProps<'select'>): ReactElement {
  return (
    <span className="select">
      <select {...props} />
      <ChevronDown aria-hidden size={16} />
    </span>
  );
}

export function SelectField({
  children,
  ...fieldProps
}: FieldProps & Pick<ComponentProps<'select'>, 'children'>): ReactElement {
  return (
    <Field {...fieldProps} renderControl={(props) => <Select {...props}>{children}</Select>} />
  );
}
