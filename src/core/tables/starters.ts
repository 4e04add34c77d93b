import { createField, type Field, type Table } from './tables';

type StarterField = Pick<Field, 'label' | 'type'> & { unit?: string; choiceLabels?: string[] };

export type Starter = { name: string; fields: StarterField[] };

export const STARTERS = {
  weight: { name: 'Weight', fields: [{ label: 'Weight', type: 'number', unit: 'kg' }] },
  mood: {
    name: 'Mood',
    fields: [
      { label: 'Mood', type: 'choice', choiceLabels: ['Great', 'Good', 'Okay', 'Low', 'Awful'] },
      { label: 'Reason', type: 'text' },
    ],
  },
  spending: {
    name: 'Spending',
    fields: [
      { label: 'Amount', type: 'number' },
      {
        label: 'Category',
        type: 'choice',
        choiceLabels: ['Food', 'Home', 'Travel', 'Fun', 'Other'],
      },
      { label: 'Item', type: 'text' },
    ],
  },
  sleep: {
    name: 'Sleep',
    fields: [
      { label: 'Sleep', type: 'number', unit: 'h' },
      { label: 'Rested', type: 'boolean' },
    ],
  },
} satisfies Record<string, Starter>;

export type StarterName = keyof typeof STARTERS;

export const STARTER_NAMES = Object.keys(STARTERS) as StarterName[];

export const BLANK_STARTER: Starter = { name: '', fields: [{ label: '', type: 'number' }] };

/** An unsaved table with the schema of `starter`. */
export function createTable(tableId: string, starter: Starter, generateId: () => string): Table {
  const fields = starter.fields.map(({ choiceLabels = [], ...values }) => {
    const choices = choiceLabels.map((label) => ({ id: generateId(), label }));
    return createField(generateId(), { ...values, choices });
  });
  return { id: tableId, name: starter.name, fields };
}
