import { parseNumber } from '@/core/text/parseNumber';

import type { FieldCondition, RowFilter } from './rowFilter';
import type { Field, Table } from './tables';

/** The tests of one field, as typed or picked. */
export type ConditionInput = Partial<Record<'equals' | 'contains' | 'min' | 'max', string>>;

/** `conditions` is keyed by field id. */
export type FilterInput = Pick<RowFilter, 'firstDay' | 'lastDay'> & {
  conditions: Record<string, ConditionInput>;
};

export const EMPTY_FILTER_INPUT: FilterInput = { conditions: {} };

export function parseFilterInput(
  table: Table,
  input: FilterInput,
  decimalSeparator: string,
): RowFilter {
  const conditions = table.fields.flatMap(
    (field) => parseCondition(field, input.conditions[field.id] ?? {}, decimalSeparator) ?? [],
  );
  return { ...input, tableId: table.id, conditions };
}

export function isFilterActive({ firstDay, lastDay, conditions = [] }: RowFilter): boolean {
  return firstDay !== undefined || lastDay !== undefined || conditions.length > 0;
}

function parseCondition(
  field: Field,
  input: ConditionInput,
  decimalSeparator: string,
): FieldCondition | null {
  function parseBound(text = '') {
    if (field.type !== 'number') return text || undefined;
    const parsed = parseNumber(text, decimalSeparator);
    return parsed.status === 'valid' ? parsed.value : undefined;
  }

  const tests = {
    equals: input.equals,
    contains: input.contains?.trim() || undefined,
    min: parseBound(input.min),
    max: parseBound(input.max),
  };
  return Object.values(tests).some((test) => test !== undefined)
    ? { fieldId: field.id, ...tests }
    : null;
}
