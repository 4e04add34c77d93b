export type FoodSourceName = 'usda' | 'openFoodFacts';

/** The four values are per 100 g, and `null` if unknown. */
export type FoodRow = {
  id: string;
  source: FoodSourceName | 'custom';
  /** The food's id at its source. Empty for a custom food. */
  sourceRef: string;
  name: string;
  brand: string;
  /** The name and brand without case or accents. */
  searchText: string;
  /** In the form that `normalizeBarcode` returns. */
  barcode: string | null;
  kcal: number | null;
  protein: number | null;
  carbs: number | null;
  fat: number | null;
};

export type FoodPortionRow = { id: string; foodId: string; name: string; grams: number };

export type FoodTables = { foods: FoodRow; foodPortions: FoodPortionRow };

/** Replies of the food services. A result is copied to `foods` only when the user picks it. */
export type FoodCacheTables = {
  cachedFoods: Pick<FoodRow, 'id' | 'searchText' | 'barcode'> & {
    /** A `Food` as JSON. */
    food: string;
    fetchedAt: number;
  };
  cachedFoodSearches: {
    source: FoodSourceName;
    query: string;
    /** A JSON array of `cachedFoods` ids, best match first. */
    foodIds: string;
    fetchedAt: number;
  };
};

export const FOODS_SCHEMA = [
  `create table foods (
    id text primary key,
    source text not null,
    sourceRef text not null,
    name text not null,
    brand text not null,
    searchText text not null,
    barcode text,
    kcal real,
    protein real,
    carbs real,
    fat real
  ) strict`,
  `create index foodsBySearchText on foods (searchText, id)`,
  `create index foodsByBarcode on foods (barcode) where barcode is not null`,
  `create table foodPortions (
    id text primary key,
    foodId text not null,
    name text not null,
    grams real not null
  ) strict`,
  `create index foodPortionsByFood on foodPortions (foodId)`,
  `create table cachedFoods (
    id text primary key,
    searchText text not null,
    barcode text,
    food text not null,
    fetchedAt integer not null
  ) strict`,
  `create table cachedFoodSearches (
    source text not null,
    query text not null,
    foodIds text not null,
    fetchedAt integer not null,
    primary key (source, query)
  ) strict`,
];
