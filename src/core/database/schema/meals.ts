import { referenceTable } from './columns';

export type MealSlot = 'breakfast' | 'lunch' | 'dinner' | 'snack';

export type DishRow = { id: string; entryId: string; sortKey: string; name: string };

export type PortionRow = {
  id: string;
  entryId: string;
  dishId: string;
  personId: string;
  amount: number;
};

export type MealTables = { dishes: DishRow; portions: PortionRow };

export const MEALS_SCHEMA = [
  `create table dishes (
    id text primary key,
    entryId text not null ${referenceTable('entries')},
    sortKey text not null,
    name text not null
  ) strict`,
  `create index dishesByEntry on dishes (entryId)`,
  `create table portions (
    id text primary key,
    entryId text not null ${referenceTable('entries')},
    dishId text not null,
    personId text not null,
    amount real not null
  ) strict`,
  `create index portionsByEntry on portions (entryId)`,
];
