import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useMutation } from '@tanstack/react-query';
import { useState, type FormEvent, type ReactNode } from 'react';

import type { IconName } from '@/components/Icon';
import { TONES, type Tone } from '@/constants/theme';

function PanelIcon({ name }: { name: IconName }) {
  return <MaterialCommunityIcons name={name} size={18} color="inherit" aria-hidden />;
}

interface PanelCardProps {
  title: string;
  icon: IconName;
  /** Shown at the right of the title. */
  accessory?: ReactNode;
  children: ReactNode;
}

export function PanelCard({ title, icon, accessory, children }: PanelCardProps) {
  return (
    <section className="card" aria-label={title}>
      <div className="row">
        <PanelIcon name={icon} />
        <h2 className="fill">{title}</h2>
        {accessory}
      </div>
      {children}
    </section>
  );
}

export function Tag({ label, tone = 'neutral' }: { label: string; tone?: Tone }) {
  const { foreground, background } = TONES[tone];
  return (
    <span
      className="tag"
      style={{ color: `var(--${foreground})`, background: `var(--${background})` }}
    >
      {label}
    </span>
  );
}

/** Runs an action as a mutation, so that the page shows its error and refreshes its lists. */
export function useAction() {
  return useMutation({ mutationFn: async (action: () => unknown) => action() });
}

interface ActionButtonProps {
  label: string;
  icon?: IconName;
  variant?: 'primary' | 'danger';
  onPress(): unknown;
}

export function ActionButton({ label, icon, variant, onPress }: ActionButtonProps) {
  const { mutate, isPending } = useAction();
  return (
    <button className={variant} disabled={isPending} onClick={() => mutate(onPress)}>
      {icon && <PanelIcon name={icon} />}
      {label}
    </button>
  );
}

interface SegmentedControlProps<Value extends string> {
  label: string;
  isLabelHidden?: boolean;
  /** The label of each value. */
  options: Partial<Record<Value, string>>;
  value: Value | undefined;
  onChange(value: Value): unknown;
}

export function SegmentedControl<Value extends string>(props: SegmentedControlProps<Value>) {
  const { label, isLabelHidden, options, value, onChange } = props;
  return (
    <div className="row">
      {!isLabelHidden && <span className="field-label">{label}</span>}
      <div className="segments fill" role="radiogroup" aria-label={label}>
        {(Object.keys(options) as Value[]).map((option) => (
          <button
            key={option}
            role="radio"
            aria-checked={option === value}
            onClick={() => onChange(option)}
          >
            {options[option]}
          </button>
        ))}
      </div>
    </div>
  );
}

interface ActionSelectProps {
  label: string;
  optionLabels: string[];
  onSelect(index: number): unknown;
}

/** A menu whose choice runs an action. */
export function ActionSelect({ label, optionLabels, onSelect }: ActionSelectProps) {
  const { mutate } = useAction();
  return (
    <select
      aria-label={label}
      value=""
      onChange={({ target }) => {
        const index = Number(target.value);
        mutate(() => onSelect(index));
      }}
    >
      <option value="" disabled>
        {label}…
      </option>
      {optionLabels.map((optionLabel, index) => (
        <option key={index} value={index}>
          {optionLabel}
        </option>
      ))}
    </select>
  );
}

export function MessageForm({ label, onSend }: { label: string; onSend(body: string): unknown }) {
  const [body, setBody] = useState('');
  const { mutate, isPending } = useAction();

  function submitMessage(event: FormEvent) {
    event.preventDefault();
    mutate(() => onSend(body), { onSuccess: () => setBody('') });
  }

  return (
    <form className="row" onSubmit={submitMessage}>
      <input
        className="fill"
        aria-label={label}
        placeholder={label}
        value={body}
        onChange={({ target }) => setBody(target.value)}
      />
      <button className="primary" disabled={isPending || !body.trim()}>
        Send
      </button>
    </form>
  );
}
