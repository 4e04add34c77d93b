import { referenceTable } from './columns';

export type MealSlot = 'breakfast' | 'lunch' | 'dinner' | 'snack';

/** The targets are daily amounts. 0 is no target. */
export type PersonRow = {
  id: string;
  name: string;
  kcalTarget: number;
  proteinTarget: number;
  carbsTarget: number;
  fatTarget: number;
};

/**
 * One food, recipe or quick meal within a meal. It holds its own copy of the name and figures, so
 * it outlives its source. The figures are per 100 g for a food, and otherwise per serving.
 */
export type DishRow = {
  id: string;
  entryId: string;
  /** A fractional index among the meal's dishes. */
  sortKey: string;
  name: string;
  foodId: string | null;
  recipeId: string | null;
  kcal: number | null;
  protein: number | null;
  carbs: number | null;
  fat: number | null;
  /** The comma-separated names of the figures that omit an ingredient, and so are lower bounds. */
  partialNutrients: string;
  /** With `unitName`, the named portion of the food that amounts count, such as "egg". */
  foodPortionId: string | null;
  unitName: string | null;
  /** The weight of one unit of `PortionRow.amount`: 1 for grams, and `null` for servings. */
  unitGrams: number | null;
};

/** How much of a dish one person has, in the dish's unit. */
export type PortionRow = {
  id: string;
  entryId: string;
  dishId: string;
  personId: string;
  amount: number;
};

export type MealTables = { persons: PersonRow; dishes: DishRow; portions: PortionRow };

export const MEALS_SCHEMA = [
  `create table persons (
    id text primary key,
    name text not null,
    kcalTarget real not null,
    proteinTarget real not null,
    carbsTarget real not null,
    fatTarget real not null
  ) strict`,
  `create table dishes (
    id text primary key,
    entryId text not null ${referenceTable('entries')},
    sortKey text not null,
    name text not null,
    foodId text,
    recipeId text,
    kcal real,
    protein real,
    carbs real,
    fat real,
    partialNutrients text not null,
    foodPortionId text,
    unitName text,
    unitGrams real
  ) strict`,
  `create index dishesByEntry on dishes (entryId)`,
  `create index dishesByFood on dishes (foodId) where foodId is not null`,
  `create index dishesByRecipe on dishes (recipeId) where recipeId is not null`,
  `create table portions (
    id text primary key,
    entryId text not null ${referenceTable('entries')},
    dishId text not null,
    personId text not null,
    amount real not null
  ) strict`,
  `create index portionsByEntry on portions (entryId, personId)`,
];
