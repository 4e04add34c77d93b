import Eraser from 'lucide-react-native/icons/eraser';
import { useState } from 'react';

import { Button } from '@/components/common/Button';
import { Caption } from '@/components/common/Caption';
import { ExternalLink } from '@/components/common/ExternalLink';
import { FormRow } from '@/components/common/FormRow';
import { ListRow } from '@/components/common/ListRow';
import { Section } from '@/components/common/Section';
import { TextField } from '@/components/common/TextField';
import { getFieldError } from '@/core/errors/userError';
import { showToast } from '@/stores/toast';

import { useClearFoodCache, useHasUsdaKey, useSetUsdaKey } from './queries';

export function FoodSettings() {
  const [keyText, setKeyText] = useState('');
  const { data: hasKey } = useHasUsdaKey();
  const setKey = useSetUsdaKey();
  const clearCache = useClearFoodCache();

  function saveKey() {
    setKey.mutate(keyText, { onSuccess: () => setKeyText('') });
  }

  function clearLookups() {
    clearCache.mutate(undefined, {
      onSuccess: () => showToast({ message: 'Food lookups cleared' }),
    });
  }

  return (
    <Section
      title="Food lookups"
      description="Only the words you search online and the barcodes you look up go to USDA and Open Food Facts."
    >
      <FormRow label="USDA key" error={getFieldError(setKey.error, 'usdaKey')}>
        {hasKey ? (
          <Button label="Remove key" isFlexible onPress={() => setKey.mutate(null)} />
        ) : (
          <>
            <TextField
              label="USDA key"
              placeholder="Your key"
              value={keyText}
              autoCapitalize="none"
              autoComplete="off"
              autoCorrect={false}
              isFlexible
              onChangeText={setKeyText}
              onSubmitEditing={saveKey}
            />
            <Button label="Save key" isDisabled={keyText === ''} onPress={saveKey} />
          </>
        )}
      </FormRow>
      <Caption role="status">
        {hasKey
          ? 'Your own key is in use. It stays on this device and is never backed up or synced.'
          : 'USDA’s shared demo key is in use. It allows only a few searches an hour.'}
      </Caption>
      {!hasKey && (
        <ExternalLink label="Get a free key" url="https://fdc.nal.usda.gov/api-key-signup" />
      )}
      <ListRow
        label="Clear food lookups"
        description="Results are kept for 30 days. Your own foods stay."
        icon={Eraser}
        trailing={null}
        onPress={clearLookups}
      />
    </Section>
  );
}
