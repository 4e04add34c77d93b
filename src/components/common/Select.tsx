import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';

import { Dialog } from './Dialog';
import { FieldButton } from './FieldButton';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Column } from './Stack';

export type Option<Value> = {
  value: Value;
  label: string;
  description?: string;
  icon?: LucideIcon;
};

type OptionListProps<Value> = {
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
};

export function OptionList<Value>({ label, options, value, onChange }: OptionListProps<Value>) {
  return (
    <Column role="radiogroup" aria-label={label}>
      {options.map((option) => (
        <ListRow
          key={String(option.value)}
          role="radio"
          label={option.label}
          description={option.description}
          icon={option.icon}
          aria-checked={option.value === value}
          isActive={option.value === value}
          trailing={option.value === value && <Icon icon={Check} size={18} />}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Column>
  );
}

type SelectProps<Value> = OptionListProps<Value> & { icon?: LucideIcon; placeholder?: string };

/** A field that shows the chosen option and lists the others in a dialog. */
export function Select<Value>({ icon, placeholder, onChange, ...props }: SelectProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const { label, options, value } = props;

  function selectValue(selectedValue: Value) {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <>
      <FieldButton
        label={label}
        value={options.find((option) => option.value === value)?.label}
        placeholder={placeholder}
        icon={icon}
        trailingIcon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog title={label} onClose={() => setIsOpen(false)}>
          <OptionList {...props} onChange={selectValue} />
        </Dialog>
      )}
    </>
  );
}
