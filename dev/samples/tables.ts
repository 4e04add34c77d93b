import { createWidget, saveWidget, type Widget } from '@/core/dashboard/widgets';
import type { Writer } from '@/core/database/transaction';
import { insertDocuments } from '@/core/entries/entryDocument';
import { parseRowDocument } from '@/core/tables/rowDocument';
import { saveTable } from '@/core/tables/saveTable';
import { createTable, STARTERS, type Starter } from '@/core/tables/starters';
import { addDays, toDay, toInstant, type LocalTime } from '@/core/time/days';

type SampleTable = {
  starter: Starter;
  time: LocalTime;
  /** The typed values of the row from `daysAgo`, or `false` for a day without one. */
  getTexts: (daysAgo: number) => Record<string, string> | false;
  /** Each widget is about the first field. */
  widgets: Partial<Widget>[];
};

const DAY_COUNT = 84;

const PURCHASES = [
  { Amount: '42.8', Category: 'Food', Item: 'Market and bakery' },
  { Amount: '12.5', Category: 'Travel', Item: 'Train to the coast' },
  { Amount: '67.15', Category: 'Food', Item: 'Weekly shop' },
  { Amount: '24', Category: 'Fun', Item: 'Two cinema tickets' },
  { Amount: '18.9', Category: 'Home', Item: 'Light bulbs' },
  { Amount: '6.4', Category: 'Food', Item: 'Coffee beans' },
  { Amount: '31.25', Category: 'Other', Item: 'Birthday present' },
];
const MOODS = ['Good', 'Great', 'Okay', 'Good', 'Low', 'Good', 'Okay', 'Great', 'Good'];

const SAMPLE_TABLES: SampleTable[] = [
  {
    starter: STARTERS.weight,
    time: '07:00',
    getTexts: (daysAgo) =>
      daysAgo % 3 === 1 && {
        Weight: (70 + daysAgo / 21 + Math.sin(daysAgo / 3.5) * 0.4).toFixed(1),
      },
    widgets: [{ operation: 'trend', period: 'week' }],
  },
  {
    starter: STARTERS.sleep,
    time: '06:50',
    getTexts: (daysAgo) =>
      daysAgo < 21 && {
        Sleep: (7.3 + Math.sin(daysAgo * 2)).toFixed(1),
        Rested: daysAgo % 3 === 2 ? 'no' : 'yes',
      },
    widgets: [{ operation: 'average', period: 'week' }],
  },
  {
    starter: {
      ...STARTERS.spending,
      fields: STARTERS.spending.fields.map((field) =>
        field.type === 'number' ? { ...field, unit: '€' } : field,
      ),
    },
    time: '17:20',
    getTexts: (daysAgo) => daysAgo % 2 === 1 && (PURCHASES[daysAgo % PURCHASES.length] ?? false),
    widgets: [{ operation: 'sum', period: 'month' }],
  },
  {
    starter: { name: 'Walks', fields: [{ label: 'Distance', type: 'number', unit: 'km' }] },
    time: '06:15',
    getTexts: (daysAgo) =>
      (daysAgo < 5 || daysAgo % 3 !== 2) && {
        Distance: (4.5 + 2 * Math.cos(daysAgo / 4)).toFixed(1),
      },
    widgets: [
      { operation: 'count', fieldId: null, period: 'month' },
      { operation: 'trend', trendStatistic: 'sum', period: 'week' },
    ],
  },
  {
    starter: STARTERS.mood,
    time: '21:30',
    getTexts: (daysAgo) =>
      daysAgo > 1 && daysAgo < 30 && { Mood: MOODS[daysAgo % MOODS.length] ?? '' },
    widgets: [{ operation: 'count' }],
  },
];

export async function seedTables(writer: Writer): Promise<void> {
  const { generateId } = writer;
  for (const { starter, time, getTexts, widgets } of SAMPLE_TABLES) {
    const table = createTable(generateId(), starter, generateId);
    await saveTable(writer, { table });

    const documents = Array.from({ length: DAY_COUNT }, (_, daysAgo) => {
      const texts = getTexts(daysAgo);
      const now = toInstant(addDays(toDay(writer.now), -daysAgo), time);
      return texts ? [parseRowDocument(table, texts, { entryId: generateId(), now })] : [];
    });
    await insertDocuments(writer, documents.flat());

    const fieldId = table.fields[0]?.id ?? null;
    for (const values of widgets) {
      await saveWidget(writer, { ...createWidget(generateId(), table.id), fieldId, ...values });
    }
  }
}
