import Globe from 'lucide-react-native/icons/globe';
import Plus from 'lucide-react-native/icons/plus';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Search from 'lucide-react-native/icons/search';
import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';

import { Button, IconButton } from '@/components/common/Button';
import { ErrorBoundary } from '@/components/common/ErrorBoundary';
import { Notice } from '@/components/common/Notice';
import { Spacer } from '@/components/common/Spacer';
import { Column, Row } from '@/components/common/Stack';
import { TextField } from '@/components/common/TextField';
import { useWindowLayout } from '@/components/common/useWindowLayout';
import type { Food } from '@/core/foods/food';
import { MAX_NAME_LENGTH } from '@/core/foods/validateFood';

import { FoodCredits } from './FoodCredits';
import { FoodGroup } from './FoodGroup';
import { useLocalFoods } from './queries';
import { SourceResults } from './SourceResults';

type FoodSearchProps = {
  text: string;
  placeholder: string;
  onChangeText: (text: string) => void;
  onSelect: (food: Food) => void;
  onScan: () => void;
  onAddCustomFood: () => void;
  /** Shown between the search field and the foods. */
  children: ReactNode;
};

/** Matches the foods on this device on each keystroke. The sources are asked only on submit. */
export function FoodSearch({
  text,
  placeholder,
  onChangeText,
  onSelect,
  onScan,
  onAddCustomFood,
  children,
}: FoodSearchProps) {
  const { isWide } = useWindowLayout();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const query = text.trim();
  const { data: localFoods } = useLocalFoods(query);
  const { savedFoods = [], cachedFoods = [] } = localFoods ?? {};
  const emptyMessage =
    query === '' ? 'None yet. Search for a food, scan its barcode or add your own.' : 'No matches.';

  function changeText(nextText: string) {
    setIsSubmitted(false);
    onChangeText(nextText);
  }

  function submitQuery() {
    setIsSubmitted(query !== '');
    if (!isWide) Keyboard.dismiss();
  }

  return (
    <Column style={styles.container}>
      <Row>
        <TextField
          label="Search foods"
          placeholder={placeholder}
          icon={Search}
          value={text}
          maxLength={MAX_NAME_LENGTH}
          // On a phone, the keyboard would cover the recent foods.
          autoFocus={isWide}
          autoCorrect={false}
          enterKeyHint="search"
          isFlexible
          onChangeText={changeText}
          onSubmitEditing={submitQuery}
        />
        <IconButton icon={ScanBarcode} label="Scan barcode" onPress={onScan} />
      </Row>
      {children}
      <FoodGroup
        title="Your foods"
        foods={savedFoods}
        fallback={localFoods && !isSubmitted && <Notice message={emptyMessage} />}
        onSelect={onSelect}
      />
      {isSubmitted ? (
        <ErrorBoundary>
          <SourceResults
            query={query}
            savedFoods={savedFoods}
            cachedFoods={cachedFoods}
            onSelect={onSelect}
            onAddCustomFood={onAddCustomFood}
          />
        </ErrorBoundary>
      ) : (
        <>
          <FoodGroup title="Looked up before" foods={cachedFoods} onSelect={onSelect} />
          <FoodCredits foods={[...savedFoods, ...cachedFoods]} />
          <Spacer />
          <Row>
            {query !== '' && (
              <Button label="Search online" icon={Globe} isFlexible onPress={submitQuery} />
            )}
            <Button label="Add custom food" icon={Plus} isFlexible onPress={onAddCustomFood} />
          </Row>
        </>
      )}
    </Column>
  );
}

// The minimum height keeps the field from jumping as the number of results changes.
const styles = StyleSheet.create({ container: { minHeight: 420 } });
