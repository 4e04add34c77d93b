import { useIsFocused, useNavigationState } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef } from 'react';
import type { TextInput } from 'react-native';

import { IconButton } from '@/components/common/Button';
import { TextField } from '@/components/common/TextField';
import { useShortcut } from '@/components/common/useShortcut';
import { useWindowLayout } from '@/components/common/useWindowLayout';
import { useViewerStore } from '@/stores/viewer';

type SearchFieldProps = { query: string; onChange: (query: string) => void };

export function SearchField({ query, onChange }: SearchFieldProps) {
  const inputRef = useRef<TextInput>(null);
  const isSectionOpen = useIsSectionOpen();

  useEffect(() => {
    if (isSectionOpen) inputRef.current?.focus();
  }, [isSectionOpen]);
  useShortcut('search', () => inputRef.current?.focus());

  function clearQuery() {
    onChange('');
    inputRef.current?.focus();
  }

  return (
    <>
      <TextField
        ref={inputRef}
        label="Search everything"
        placeholder="Search everything"
        icon={Search}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="search"
        isFlexible
        value={query}
        onChangeText={onChange}
      />
      {query !== '' && <IconButton icon={X} label="Clear search" onPress={clearQuery} />}
    </>
  );
}

/** On a phone it stays true under an entry, so that going back does not raise the keyboard. */
function useIsSectionOpen(): boolean {
  const { isWide } = useWindowLayout();
  const isTopScreen = useIsFocused();
  const isSelected = useNavigationState((state) => state.routes[state.index]?.name === 'Search');
  const isLocked = useViewerStore((viewer) => viewer.isLocked);
  return !isLocked && (isWide ? isTopScreen : isSelected);
}
