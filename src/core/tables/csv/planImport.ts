import { FIELD_TYPES } from '../formatCell';
import { addChoices, createUniqueName } from '../normalizeTable';
import { createField, type Field, type Table } from '../tables';
import { listColumnTexts, parseNumberHeader, type ColumnMapping } from './columns';
import {
  getColumnType,
  parseRecord,
  type ImportColumn,
  type ImportRow,
  type InvalidRow,
} from './parseRecord';
import type { Sheet } from './readSheet';
import { findDateAmbiguity, findNumberAmbiguity } from './valueFormats';

export type ImportRequest = { sheet: Sheet; table: Table; mappings: ColumnMapping[] };

export type ImportPlan = {
  /** The target table, with the fields and choices that the import adds. */
  table: Table;
  columns: ImportColumn[];
  /** The first column whose ambiguity the user must resolve. While it is set, there are no rows. */
  unresolvedColumn: ImportColumn | undefined;
  rows: ImportRow[];
  invalidRows: InvalidRow[];
};

/** Reads every record of a sheet under `mappings`. Writes nothing. */
export function planImport(
  { sheet, table, mappings }: ImportRequest,
  generateId: () => string,
): ImportPlan {
  const fields = new Map(table.fields.map((field) => [`field:${field.id}`, field]));

  function createNewField(
    { target }: ColumnMapping,
    header: string,
    texts: string[],
  ): Field | undefined {
    const type = FIELD_TYPES.find((name) => target === `new:${name}`);
    if (!type) return undefined;
    const { label, unit } =
      type === 'number' ? parseNumberHeader(header, texts) : { label: header, unit: '' };
    const usedLabels = [...fields.values()].map((field) => field.label);
    return createField(generateId(), { label: createUniqueName(label, usedLabels), type, unit });
  }

  const columns = mappings.map((mapping, index): ImportColumn => {
    const header = sheet.headers[index] || `Column ${index + 1}`;
    const texts = listColumnTexts(sheet, index);
    let field = fields.get(mapping.target) ?? createNewField(mapping, header, texts);
    if (field?.type === 'choice') field = addChoices(field, texts, generateId);
    if (field) fields.set(`field:${field.id}`, field);

    const { target } = mapping;
    const ambiguity = findColumnAmbiguity({ target, field }, texts);
    const format = ambiguity ? (mapping.format ?? ambiguity.inferredFormat) : undefined;
    return { target, format, header, example: texts[0] ?? '', field, ambiguity };
  });

  const unresolvedColumn = columns.find(({ ambiguity, format }) => ambiguity && !format);
  const results = unresolvedColumn
    ? []
    : sheet.records.map((record) => parseRecord(record, columns));
  return {
    table: { ...table, fields: [...fields.values()] },
    columns,
    unresolvedColumn,
    rows: results.filter((result) => 'values' in result),
    invalidRows: results.filter((result) => 'message' in result),
  };
}

/** Sets the mapping of one column. Another column that had the same target is skipped. */
export function updateMapping(
  mappings: readonly ColumnMapping[],
  columnIndex: number,
  mapping: ColumnMapping,
): ColumnMapping[] {
  const isExclusive = !mapping.target.startsWith('new:');
  return mappings.map((other, index) => {
    if (index === columnIndex) return mapping;
    return isExclusive && other.target === mapping.target ? { target: 'skip' } : other;
  });
}

function findColumnAmbiguity(column: Pick<ImportColumn, 'target' | 'field'>, texts: string[]) {
  const type = getColumnType(column);
  if (type === 'number') return findNumberAmbiguity(texts, column.field?.unit ?? '');
  return type === 'day' || type === 'date' ? findDateAmbiguity(texts) : null;
}
