import { useRead } from '@/app/data/useRead';
import { useWrite } from '@/app/data/useWrite';
import { countPersonMeals, deletePerson } from '@/core/meals/deletePerson';
import { mapNutrients, NUTRIENTS } from '@/core/nutrition/nutrition';
import { parseNutritionInput, type NutritionInput } from '@/core/nutrition/nutritionInput';
import { listPersons, savePerson } from '@/core/persons/persons';
import { useLocale } from '@/stores/locale';

type PersonInput = { id: string; name: string; targets: NutritionInput };

export function usePersons() {
  return useRead(['persons'], listPersons);
}

export function usePersonMealCounts(personId: string) {
  return useRead(['personMealCounts', personId], (reader) => countPersonMeals(reader, personId), {
    gcTime: 0,
  });
}

export function useSavePerson() {
  const { decimalSeparator } = useLocale();
  return useWrite(
    (writer, input: PersonInput) => {
      const parsed = parseNutritionInput(input.targets, decimalSeparator);
      const targets = mapNutrients((nutrient) => parsed[nutrient] ?? 0);
      return savePerson(writer, { ...input, targets });
    },
    { inlineErrorFields: ['name', ...NUTRIENTS] },
  );
}

export function useDeletePerson() {
  return useWrite(deletePerson);
}
