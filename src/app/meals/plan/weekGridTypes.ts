import type { MealSlot } from '@/core/database/schema/meals';
import type { PersonDay, PersonPlan, PlannedMeal } from '@/core/meals/mealPlan';
import type { Person } from '@/core/persons/persons';

export type GridActions = {
  addMeal: (personDay: PersonDay, slot: MealSlot) => void;
  selectMeal: (personDay: PersonDay, meal: PlannedMeal) => void;
  openDay: (personDay: PersonDay) => void;
  editPerson: (person: Person) => void;
};

export type GridLayoutProps = { plans: readonly PersonPlan[]; actions: GridActions };
