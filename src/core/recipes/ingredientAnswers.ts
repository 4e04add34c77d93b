import { indexById } from '@/core/collections/arrays';
import type { IngredientAnswerRow } from '@/core/database/schema/recipes';
import type { Reader, Writer } from '@/core/database/transaction';
import { toValueList } from '@/core/database/valueList';
import { getFoodsByIds } from '@/core/foods/foods';
import { deriveUuid } from '@/core/text/deriveUuid';

import { getMeanQuantity } from './amounts/amount';
import { getIngredientKey, listVarieties } from './amounts/ingredientName';
import { getLineWeight } from './amounts/ingredientWeight';
import { parseIngredientLine, type ParsedIngredient } from './amounts/parseIngredientLine';
import { getUnitGrams } from './amounts/units';
import type { Ingredient } from './recipe';

const ANSWER_NAMESPACE = '6f0d2c53-8a41-4b7e-9c35-1e7a40d9b862';

/**
 * A food is remembered by name and variety, and a weight by name and unit. Setting aside is
 * remembered by the whole line, because "oil for the tin" says nothing about "100 ml oil".
 */
function getAnswerIds({ text, name, amount }: ParsedIngredient) {
  const key = getIngredientKey(name || text);
  // A can of chickpeas has a third of the energy of the same weight of dry ones.
  const varieties = [...(amount?.unit === 'can' ? ['canned'] : []), ...listVarieties(text)];
  const foodKey = [...varieties.filter((variety) => !key.includes(variety)), key].join(' ');
  return {
    food: deriveUuid(`food/${foodKey}`, ANSWER_NAMESPACE),
    weight: deriveUuid(`weight/${amount?.unit ?? ''}/${key}`, ANSWER_NAMESPACE),
    setAside: deriveUuid(`setAside/${getIngredientKey(text)}`, ANSWER_NAMESPACE),
  };
}

/** Creates an ingredient for each of `lines`, with what the user answered for it before. */
export async function recallIngredients(
  reader: Reader,
  lines: readonly string[],
): Promise<Ingredient[]> {
  const questions = lines.map((line) => {
    const parsed = parseIngredientLine(line);
    return { line, parsed, ids: getAnswerIds(parsed) };
  });
  const answers = await getAnswers(
    reader,
    questions.flatMap(({ ids }) => Object.values(ids)),
  );
  const foodIds = [...answers.values()].flatMap(({ foodId }) => foodId ?? []);
  const foods = await getFoodsByIds(reader, foodIds);

  return questions.map(({ line, parsed, ids }) => {
    const food = foods.get(answers.get(ids.food)?.foodId ?? '') ?? null;
    const gramsPerUnit = answers.get(ids.weight)?.gramsPerUnit;
    let weight = getLineWeight(parsed, food);
    if (gramsPerUnit && parsed.amount && !hasStatedSize(parsed)) {
      weight = { grams: gramsPerUnit * getMeanQuantity(parsed.amount), source: 'estimate' };
    }
    return { line, food, weight, isSetAside: answers.has(ids.setAside) };
  });
}

export async function rememberIngredient(writer: Writer, ingredient: Ingredient): Promise<void> {
  const { line, food, weight, isSetAside } = ingredient;
  const parsed = parseIngredientLine(line);
  const ids = getAnswerIds(parsed);
  if (isSetAside) return saveAnswer(writer, { id: ids.setAside });

  await writer.deleteRows('ingredientAnswers', [ids.setAside]);
  if (food) await saveAnswer(writer, { id: ids.food, foodId: food.id });
  if (weight?.source === 'user' && parsed.amount && !hasStatedSize(parsed)) {
    const gramsPerUnit = weight.grams / getMeanQuantity(parsed.amount);
    await saveAnswer(writer, { id: ids.weight, gramsPerUnit });
  }
}

function hasStatedSize({ amount, secondaryAmounts }: ParsedIngredient): boolean {
  return getUnitGrams(amount?.unit ?? null) !== null || secondaryAmounts.length > 0;
}

async function getAnswers({ db }: Reader, ids: readonly string[]) {
  const query = db.selectFrom('ingredientAnswers').selectAll().where('id', 'in', toValueList(ids));
  return indexById(await query.execute());
}

async function saveAnswer(writer: Writer, values: Partial<IngredientAnswerRow> & { id: string }) {
  const isStored = (await getAnswers(writer, [values.id])).size > 0;
  if (isStored) await writer.updateRows('ingredientAnswers', [values.id], values);
  else
    await writer.insertRows('ingredientAnswers', [{ foodId: null, gramsPerUnit: null, ...values }]);
}
