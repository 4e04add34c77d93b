import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';

import { useTagLabel, useTagSuggestions } from '@/app/tags/queries';
import { Caption } from '@/components/common/Caption';
import { Dialog } from '@/components/common/Dialog';
import { FieldButton } from '@/components/common/FieldButton';
import { OptionList } from '@/components/common/Select';
import { TextField } from '@/components/common/TextField';

const ANY_TAG_OPTION = { value: undefined, label: 'Any tag' };

type TagFilterFieldProps = {
  tagId: string | undefined;
  onChange: (tagId: string | undefined) => void;
};

export function TagFilterField({ tagId, onChange }: TagFilterFieldProps) {
  /** `null` while the dialog is closed. */
  const [query, setQuery] = useState<string | null>(null);
  const tagLabel = useTagLabel(tagId);
  const tags = useTagSuggestions(query?.trim() ?? null, []);

  function selectTag(selectedId: string | undefined) {
    setQuery(null);
    onChange(selectedId);
  }

  return (
    <>
      <FieldButton
        label="Tag"
        value={tagLabel ?? ANY_TAG_OPTION.label}
        trailingIcon={ChevronDown}
        onPress={() => setQuery('')}
      />
      {query !== null && (
        <Dialog
          title="Tag"
          onClose={() => setQuery(null)}
          actions={
            <TextField
              label="Find a tag"
              placeholder="Find a tag"
              icon={Search}
              autoCapitalize="none"
              autoCorrect={false}
              isFlexible
              value={query}
              onChangeText={setQuery}
            />
          }
        >
          <OptionList
            label="Tag"
            options={[ANY_TAG_OPTION, ...tags.map(({ id, label }) => ({ value: id, label }))]}
            value={tagId}
            onChange={selectTag}
          />
          {query !== '' && tags.length === 0 && <Caption>No tag has that name.</Caption>}
        </Dialog>
      )}
    </>
  );
}
