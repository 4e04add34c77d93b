import { parseNumber } from '@/core/text/parseNumber';
import { useLocale } from '@/stores/locale';

import { TextField, type TextFieldProps } from './TextField';

/** Holds the text as typed, and names a mistake in it. Read the number with `parseNumber`. */
export function NumberField({ value, error, ...props }: TextFieldProps & { value: string }) {
  const { decimalSeparator } = useLocale();
  const parsed = parseNumber(value, decimalSeparator);
  return (
    <TextField
      inputMode="decimal"
      selectTextOnFocus
      {...props}
      value={value}
      error={parsed.status === 'invalid' ? parsed.message : error}
    />
  );
}
