import { UserError } from '@/core/errors/userError';

import { normalizeName, type Choice, type Field, type Table } from './tables';

export const MAX_NAME_LENGTH = 100;
export const MAX_UNIT_LENGTH = 20;
const MAX_FIELD_COUNT = 50;
const MAX_CHOICE_COUNT = 100;

/** The `UserError.field` of one input of the schema builder. */
export function getInputName(fieldId: string, input: 'label' | 'key' | 'unit' | 'choices'): string {
  return `${fieldId}/${input}`;
}

/** "Body fat %" gives `body_fat`. */
export function toFieldKey(text: string): string {
  return (normalizeName(text).match(/[\p{L}\p{M}\p{N}]+/gu) ?? []).join('_');
}

/** Shortens `name` to fit the limit, and numbers it if it is used: "Weight 2". */
export function createUniqueName(name: string, usedNames: readonly string[]): string {
  const stem = name.slice(0, MAX_NAME_LENGTH - ' 999'.length);
  const normalizedNames = usedNames.map(normalizeName);
  let uniqueName = stem;
  for (let suffix = 2; normalizedNames.includes(normalizeName(uniqueName)); suffix++) {
    uniqueName = `${stem} ${suffix}`;
  }
  return uniqueName;
}

/** Adds a choice for each new one of `labels`, as far as the limits allow. */
export function addChoices(
  field: Field,
  labels: Iterable<string>,
  generateId: () => string,
): Field {
  const choices = new Map(field.choices.map((choice) => [normalizeName(choice.label), choice]));
  for (const label of new Set(labels)) {
    if (choices.size >= MAX_CHOICE_COUNT) break;
    const name = normalizeName(label);
    if (name !== '' && label.length <= MAX_NAME_LENGTH && !choices.has(name)) {
      choices.set(name, { id: generateId(), label });
    }
  }
  return { ...field, choices: [...choices.values()] };
}

/** Trims `table` and gives each field a key. Throws a `UserError` for the first invalid input. */
export function normalizeTable(table: Table, storedTables: readonly Table[]): Table {
  const name = table.name.trim();
  validateName(name, 'name', 'Give the table a name.');
  if (storedTables.some((other) => other.id !== table.id && isSameName(other.name, name))) {
    throw new UserError('Another table has this name.', { field: 'name' });
  }
  if (table.fields.length === 0 || table.fields.length > MAX_FIELD_COUNT) {
    throw new UserError(`A table needs from 1 to ${MAX_FIELD_COUNT} fields.`);
  }

  const givenKeys = table.fields.map((field) => toFieldKey(field.key));
  const fields: Field[] = [];
  for (const field of table.fields) {
    const usedKeys = [...givenKeys, ...fields.map(({ key }) => key)];
    const key = toFieldKey(field.key) || createUniqueKey(field.label, usedKeys);
    fields.push(normalizeField({ ...field, key }, fields));
  }
  return { id: table.id, name, fields };
}

function normalizeField(field: Field, previousFields: readonly Field[]): Field {
  const { id, key, type } = field;
  const label = field.label.trim();
  const unit = type === 'number' ? field.unit.trim() : '';
  validateName(label, getInputName(id, 'label'), 'Give the field a name.');
  if (previousFields.some((other) => isSameName(other.label, label))) {
    throw new UserError(`Another field is called “${label}”.`, {
      field: getInputName(id, 'label'),
    });
  }
  if (previousFields.some((other) => other.key === key)) {
    throw new UserError(`Another field has the key “${key}”.`, { field: getInputName(id, 'key') });
  }
  if (unit.length > MAX_UNIT_LENGTH) {
    const message = `A unit can have up to ${MAX_UNIT_LENGTH} characters.`;
    throw new UserError(message, { field: getInputName(id, 'unit') });
  }
  return { id, key, label, type, unit, choices: type === 'choice' ? normalizeChoices(field) : [] };
}

function normalizeChoices(field: Field): Choice[] {
  const inputName = getInputName(field.id, 'choices');
  const choices = field.choices
    .map(({ id, label }) => ({ id, label: label.trim() }))
    .filter(({ label }) => label !== '');
  if (choices.length > MAX_CHOICE_COUNT) {
    throw new UserError(`A field can have up to ${MAX_CHOICE_COUNT} choices.`, {
      field: inputName,
    });
  }
  for (const [index, { label }] of choices.entries()) {
    validateName(label, inputName, 'Give the choice a name.');
    if (choices.slice(0, index).some((other) => isSameName(other.label, label))) {
      throw new UserError(`The choice “${label}” is there twice.`, { field: inputName });
    }
  }
  return choices;
}

function createUniqueKey(label: string, usedKeys: readonly string[]): string {
  return toFieldKey(createUniqueName(toFieldKey(label) || 'field', usedKeys));
}

function validateName(name: string, field: string, emptyMessage: string): void {
  if (name === '') throw new UserError(emptyMessage, { field });
  if (name.length > MAX_NAME_LENGTH) {
    throw new UserError(`A name can have up to ${MAX_NAME_LENGTH} characters.`, { field });
  }
}

function isSameName(left: string, right: string): boolean {
  return normalizeName(left) === normalizeName(right);
}
