import { useId, useState, type KeyboardEvent } from 'react';

import { Caption } from '@/components/common/Caption';
import { Column } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useWindowLayout } from '@/components/common/useWindowLayout';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/stores/theme';

import type { EditorStore } from '../useMarkdownEditor';
import { useTagCompletion } from '../useTagCompletion';

const NO_INDEX = -1;

/**
 * Tab takes the first suggestion. Enter takes one only after an arrow key, so that it never
 * replaces a new tag with a longer one.
 */
export function useSuggestionPopup(editor: EditorStore) {
  const listId = useId();
  const { query, suggestions: matches, acceptSuggestion } = useTagCompletion(editor);
  const [state, setState] = useState({ query, activeIndex: NO_INDEX, isDismissed: false });
  if (state.query !== query) setState({ query, activeIndex: NO_INDEX, isDismissed: false });

  const { activeIndex, isDismissed } = state;
  const suggestions = isDismissed ? [] : matches;
  const activeTag = suggestions[activeIndex];
  const defaultTag = activeTag ?? suggestions[0];

  function handleKeyDown(event: KeyboardEvent) {
    const hasModifier = event.shiftKey || event.ctrlKey || event.metaKey || event.altKey;
    if (!defaultTag || hasModifier || event.nativeEvent.isComposing) return;

    const lastIndex = suggestions.length - 1;
    const activateIndex = (index: number) => setState({ ...state, activeIndex: index });
    const keyHandlers: Partial<Record<string, () => void>> = {
      ArrowDown: () => activateIndex(activeIndex < lastIndex ? activeIndex + 1 : 0),
      ArrowUp: () => activateIndex(activeIndex > 0 ? activeIndex - 1 : lastIndex),
      Escape: () => setState({ ...state, isDismissed: true }),
      Tab: () => acceptSuggestion(defaultTag),
      Enter: activeTag && (() => acceptSuggestion(activeTag)),
    };
    const handleKey = keyHandlers[event.key];
    if (!handleKey) return;
    event.preventDefault();
    event.stopPropagation();
    handleKey();
  }

  const activeOptionId = activeTag && listId + activeTag.id;
  return { listId, suggestions, defaultTag, activeOptionId, acceptSuggestion, handleKeyDown };
}

export function SuggestionPopup({ popup }: { popup: ReturnType<typeof useSuggestionPopup> }) {
  const styles = useStyles();
  const { isWide } = useWindowLayout();
  if (popup.suggestions.length === 0) return null;

  return (
    // Cancelling the mouse event keeps the focus in the editor.
    <div role="listbox" aria-label="Tags" onMouseDown={(event) => event.preventDefault()}>
      <Column gap="none" style={styles.list}>
        {popup.suggestions.map((tag) => {
          const optionId = popup.listId + tag.id;
          const isActive = optionId === popup.activeOptionId;
          return (
            <Touchable
              key={tag.id}
              id={optionId}
              role="option"
              label={tag.label}
              aria-selected={isActive}
              tabIndex={-1}
              onPress={() => popup.acceptSuggestion(tag)}
              style={[styles.option, isActive && styles.active]}
            >
              <Text numberOfLines={1} isFlexible>
                {tag.label}
              </Text>
              {isWide && tag === popup.defaultTag && <Caption>Tab</Caption>}
            </Touchable>
          );
        })}
      </Column>
    </div>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: {
    width: 240,
    margin: SPACING.small,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS,
    backgroundColor: colors.surface,
  },
  option: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.medium,
    paddingHorizontal: SPACING.medium,
  },
  active: { backgroundColor: colors.field },
}));
