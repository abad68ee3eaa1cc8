// The form controls that the preview's panels are made of.
import type { LucideIcon } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';

export function Card({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <section className="card" aria-label={title}>
      <h2>{title}</h2>
      {children}
    </section>
  );
}

export function ActionButton({
  icon: Icon,
  label,
  isPrimary = false,
  isDisabled = false,
  onClick,
}: {
  icon: LucideIcon;
  label: string;
  isPrimary?: boolean;
  isDisabled?: boolean;
  onClick(): void;
}): ReactElement {
  return (
    <button
      type="button"
      className={isPrimary ? 'button primary' : 'button'}
      disabled={isDisabled}
      onClick={onClick}
    >
      <Icon size={15} aria-hidden />
      {label}
    </button>
  );
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: {
  label: string;
  options: { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}): ReactElement {
  return (
    <div className="row" role="group" aria-label={label}>
      <span>{label}</span>
      <div className="segments">
        {options.map(option => (
          <button
            key={option.value}
            type="button"
            aria-pressed={option.value === value}
            onClick={() => onChange(option.value)}
          >
            {option.label}
          </button>
        ))}
      </div>
    </div>
  );
}

export function Toggle({
  label,
  isOn,
  onChange,
}: {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}): ReactElement {
  return (
    <label className="row">
      {label}
      <input
        type="checkbox"
        role="switch"
        checked={isOn}
        onChange={event => onChange(event.target.checked)}
      />
    </label>
  );
}
