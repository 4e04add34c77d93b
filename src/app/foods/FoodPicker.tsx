import PenLine from 'lucide-react-native/icons/pen-line';
import { useState, type ReactNode } from 'react';

import { useServices } from '@/app/data/services';
import { ListRow } from '@/components/common/ListRow';
import { hasValidCheckDigit } from '@/core/foods/barcode';
import { createCustomFood, type Food } from '@/core/foods/food';
import { formatFoodInput, type FoodInput } from '@/core/foods/foodInput';
import { UNKNOWN_NUTRITION } from '@/core/nutrition/nutrition';
import { useLocale } from '@/stores/locale';

import { BarcodeScanner } from './BarcodeScanner';
import { FoodSearch } from './FoodSearch';
import { NewFoodForm } from './NewFoodForm';
import { useSavePickedFood } from './queries';
import { useUnsavedFoodStore } from './unsavedFood';

const UNKNOWN_BARCODE_NOTICE =
  'This barcode is not listed. Copy the label once, and the next scan finds it.';
const MISTYPED_BARCODE_NOTICE =
  'This barcode is not listed, and a digit may be wrong. Check it before you save.';
const MISSING_KCAL_NOTICE = 'This food is listed without its calories. Add what the label says.';

type Step =
  { name: 'search' } | { name: 'scanner' } | { name: 'form'; input: FoodInput; notice?: string };

type FoodPickerProps = {
  /** `food` is already saved. */
  onPick: (food: Food) => void;
  initialQuery?: string;
  placeholder?: string;
  /** Renders the caller's own results for `query` above the foods. */
  renderLeadingResults?: (query: string) => ReactNode;
};

/** Finds a food by text or barcode, or creates one. Its parent must scroll. */
export function FoodPicker({
  onPick,
  initialQuery = '',
  placeholder = 'Search foods',
  renderLeadingResults,
}: FoodPickerProps) {
  const { generateId } = useServices();
  const { decimalSeparator } = useLocale();
  const [text, setText] = useState(initialQuery);
  const [step, setStep] = useState<Step>({ name: 'search' });
  const unsavedInput = useUnsavedFoodStore((state) => state.input);
  const savePickedFood = useSavePickedFood();

  function openSearch() {
    setStep({ name: 'search' });
  }

  function openForm(food: Food, notice?: string) {
    setStep({ name: 'form', input: formatFoodInput(food, decimalSeparator), notice });
  }

  function openCustomForm(values: Pick<Food, 'name' | 'barcode'>, notice?: string) {
    openForm(createCustomFood({ id: generateId(), per100g: UNKNOWN_NUTRITION, ...values }), notice);
  }

  function openUnknownBarcodeForm(barcode: string) {
    const notice = hasValidCheckDigit(barcode) ? UNKNOWN_BARCODE_NOTICE : MISTYPED_BARCODE_NOTICE;
    openCustomForm({ name: '', barcode }, notice);
  }

  function pickFood(food: Food) {
    openSearch();
    onPick(food);
  }

  function selectResult(result: Food) {
    savePickedFood.mutate(result, {
      onSuccess: (food) => (food ? pickFood(food) : openForm(result, MISSING_KCAL_NOTICE)),
      onError: openSearch,
    });
  }

  switch (step.name) {
    case 'form':
      return (
        <NewFoodForm
          initialInput={step.input}
          notice={step.notice}
          onSaved={pickFood}
          onCancel={openSearch}
        />
      );
    case 'scanner':
      return (
        <BarcodeScanner
          onFound={selectResult}
          onUnknown={openUnknownBarcodeForm}
          onAddCustomFood={(barcode) => openCustomForm({ name: '', barcode })}
          onCancel={openSearch}
        />
      );
    case 'search':
      return (
        <FoodSearch
          text={text}
          placeholder={placeholder}
          onChangeText={setText}
          onSelect={selectResult}
          onScan={() => setStep({ name: 'scanner' })}
          onAddCustomFood={() => openCustomForm({ name: text.trim(), barcode: null })}
        >
          {unsavedInput && (
            <ListRow
              label="Continue your unsaved food"
              description={unsavedInput.name}
              icon={PenLine}
              onPress={() => setStep({ name: 'form', input: unsavedInput })}
            />
          )}
          {renderLeadingResults?.(text.trim())}
        </FoodSearch>
      );
  }
}
