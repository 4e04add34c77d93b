import type { Flag } from './columns';

/** The four values are per serving, as the recipe's source published them. */
export type RecipeRow = {
  id: string;
  title: string;
  /** The title without case or accents. */
  searchText: string;
  servings: number;
  /** One step on each line. */
  steps: string;
  sourceUrl: string;
  kcal: number | null;
  protein: number | null;
  carbs: number | null;
  fat: number | null;
};

/** `weight`: the line states it. `estimate`: derived from a volume or count. `user`: typed. */
export type GramsSource = 'weight' | 'estimate' | 'user';

/** `foodName` and the four values per 100 g are a copy of the food, read only once it is deleted. */
export type RecipeIngredientRow = {
  id: string;
  recipeId: string;
  sortKey: string;
  line: string;
  /** The line without case or accents. */
  searchText: string;
  grams: number | null;
  gramsSource: GramsSource | null;
  isSetAside: Flag;
  foodId: string | null;
  foodName: string | null;
  kcal: number | null;
  protein: number | null;
  carbs: number | null;
  fat: number | null;
};

/** The user's last answer about an ingredient. `id` is derived from the question. */
export type IngredientAnswerRow = {
  id: string;
  foodId: string | null;
  gramsPerUnit: number | null;
};

export type RecipeTables = {
  recipes: RecipeRow;
  recipeIngredients: RecipeIngredientRow;
  ingredientAnswers: IngredientAnswerRow;
};

/** `id` is the recipe's id, and `draft` is a `RecipeDraft` as JSON. */
export type RecipeDraftTables = { recipeDrafts: { id: string; draft: string } };

export const RECIPES_SCHEMA = [
  `create table recipes (
    id text primary key,
    title text not null,
    searchText text not null,
    servings real not null,
    steps text not null,
    sourceUrl text not null,
    kcal real,
    protein real,
    carbs real,
    fat real
  ) strict`,
  `create index recipesBySearchText on recipes (searchText, id)`,
  `create table recipeIngredients (
    id text primary key,
    recipeId text not null,
    sortKey text not null,
    line text not null,
    searchText text not null,
    grams real,
    gramsSource text,
    isSetAside integer not null,
    foodId text,
    foodName text,
    kcal real,
    protein real,
    carbs real,
    fat real
  ) strict`,
  `create index recipeIngredientsByRecipe on recipeIngredients (recipeId, sortKey)`,
  `create index recipeIngredientsByFood on recipeIngredients (foodId)`,
  `create table ingredientAnswers (id text primary key, foodId text, gramsPerUnit real) strict`,
  `create table recipeDrafts (id text primary key, draft text not null) strict`,
];
