import { UserError } from '@/core/errors/userError';
import type { Nutrition } from '@/core/nutrition/nutrition';
import { extractTextLines } from '@/core/text/htmlText';

import { MAX_PAGE_BYTES, PAGE_TOO_LARGE_MESSAGE } from './pageFetcher';
import { parsePublishedNutrition } from './publishedNutrition';
import { getValues, isDataNode, listDataNodes, type DataNode } from './structuredData';

export type PageRecipe = {
  title: string;
  ingredients: string[];
  steps: string[];
  /** `null` if the page does not say. */
  servings: number | null;
  /** Per serving. */
  nutrition: Nutrition;
};

const MAX_SECTION_DEPTH = 4;

/** Reads the schema.org Recipe in the JSON-LD or microdata of `html`. */
export function readRecipe(html: string): PageRecipe | null {
  if (new TextEncoder().encode(html).length > MAX_PAGE_BYTES) {
    throw new UserError(PAGE_TOO_LARGE_MESSAGE);
  }
  const nodes = listDataNodes(html);
  const recipes = nodes
    .filter((node) => getValues(node, '@type', 'type').some(isRecipeType))
    .map((node) => toPageRecipe(node, nodes));

  // The other recipes of a page are usually teasers with only a name.
  return (
    recipes.find(({ ingredients, steps }) => ingredients.length > 0 && steps.length > 0) ??
    recipes.find(({ ingredients, steps }) => ingredients.length > 0 || steps.length > 0) ??
    recipes.find(({ title }) => title !== '') ??
    null
  );
}

function isRecipeType(type: unknown): boolean {
  return typeof type === 'string' && /(?:^|[/:])recipe\/?$/i.test(type.trim());
}

function toPageRecipe(recipe: DataNode, nodes: readonly DataNode[]): PageRecipe {
  const nutrition = resolveReference(getValues(recipe, 'nutrition').find(isDataNode) ?? {}, nodes);
  return {
    title: readLines(getValues(recipe, 'name', 'headline')[0]).join(' '),
    ingredients: getValues(recipe, 'recipeIngredient', 'ingredients', 'ingredient')
      .flatMap((value, _, values) =>
        values.length > 1 ? readLines(value).join(' ') : readLines(value),
      )
      .map(normalizeParentheses)
      .filter(Boolean),
    steps: getValues(recipe, 'recipeInstructions', 'instructions', 'step')
      .flatMap((value) => readSteps(value, 0))
      .flatMap(splitNumberedSteps),
    servings: parseServings(getValues(recipe, 'recipeYield', 'yield').flatMap(readLines)),
    nutrition: parsePublishedNutrition((name) =>
      readLines(getValues(nutrition, name)[0]).join(' '),
    ),
  };
}

/** In a JSON-LD graph, a node with only an `@id` stands for the full node with that id. */
function resolveReference(node: DataNode, nodes: readonly DataNode[]): DataNode {
  const isFullNode = (other: DataNode) => Object.keys(other).length > 1;
  if (isFullNode(node) || !node['@id']) return node;
  return nodes.find((other) => other['@id'] === node['@id'] && isFullNode(other)) ?? node;
}

function readLines(value: unknown): string[] {
  const values = isDataNode(value)
    ? getValues(value, 'text', 'value', 'description', 'name', '@value')
    : [value];
  return values.flatMap((text) =>
    typeof text === 'string' || typeof text === 'number' ? extractTextLines(String(text)) : [],
  );
}

/** The name of a section becomes a heading line above its steps. */
function readSteps(value: unknown, depth: number): string[] {
  if (!isDataNode(value) || depth > MAX_SECTION_DEPTH) return readLines(value);
  const children = getValues(value, 'itemListElement', 'item');
  if (children.length === 0) return readLines(value);

  const isSection = getValues(value, '@type').some((type) => String(type).endsWith('HowToSection'));
  const names = isSection ? readLines(getValues(value, 'name')[0]) : [];
  return [
    ...names.map((name) => name.replace(/[ :.]*$/, ':')),
    ...children.flatMap((child) => readSteps(child, depth + 1)),
  ];
}

/** Recipe plugins wrap a note in parentheses whatever it starts with: "((soft))", "(, diced)". */
function normalizeParentheses(line: string): string {
  return line.replace(/\(\(([^()]*)\)\)/g, '($1)').replace(/\( ?, ?/g, '(');
}

/** Splits a text that runs numbered steps together: "1. Chop. 2. Fry." */
function splitNumberedSteps(step: string): string[] {
  if (!/^1[.)](?!\d)/.test(step)) return [step];
  return step.split(/(?:(?<=\D[.!]) ?| (?=\d+\.\p{L}))(?=\d{1,2}[.)] ?\p{L})/u);
}

/**
 * A bare number, or else the number of servings in "1 loaf (12 servings)", or else the first number.
 * A range gives its upper end.
 */
function parseServings(yields: readonly string[]): number | null {
  const text = yields.join('\n').normalize('NFKC');
  const match =
    /^(\d+)$/m.exec(text) ??
    /\b(\d+) (?:servings|portions)/i.exec(text) ??
    /\b(?:\d+ ?(?:[-–]|to) ?)?(\d+(?:[.,]\d+)?)/.exec(text);
  return Number(match?.[1]?.replace(',', '.')) || null;
}
