import Redo from 'lucide-react-native/icons/redo';
import Type from 'lucide-react-native/icons/type';
import Undo from 'lucide-react-native/icons/undo';
import { useState, type ReactNode } from 'react';
import { Platform, ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { IconButton } from '@/components/common/Button';
import { Chip } from '@/components/common/Chip';
import { Column, Row } from '@/components/common/Stack';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';

import { FORMAT_ACTIONS, type FormatAction } from './formatActions';
import type { EditorStore } from './useMarkdownEditor';
import { useTagCompletion } from './useTagCompletion';

type FormatBarProps = {
  editor: EditorStore;
  /** Further plain icon buttons. They stay visible, and the formats fold to make room. */
  children?: ReactNode;
};

export function FormatBar({ editor, children }: FormatBarProps) {
  const { suggestions, acceptSuggestion } = useTagCompletion(editor);
  // A browser shows the suggestions at the caret.
  const hasSuggestions = Platform.OS !== 'web' && suggestions.length > 0;

  return (
    <Column gap="none">
      {hasSuggestions && (
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="always"
          showsHorizontalScrollIndicator={false}
          style={StyleSheet.absoluteFill}
          contentContainerStyle={styles.suggestions}
        >
          {suggestions.map((tag) => (
            <Chip key={tag.id} text={tag.label} onPress={() => acceptSuggestion(tag)} />
          ))}
        </ScrollView>
      )}
      <Column
        gap="none"
        role="toolbar"
        aria-label="Format"
        aria-hidden={hasSuggestions}
        style={hasSuggestions && styles.hidden}
      >
        <FormatButtons editor={editor}>{children}</FormatButtons>
      </Column>
    </Column>
  );
}

function FormatButtons({ editor, children }: FormatBarProps) {
  const [slotCount, setSlotCount] = useState(0);
  const [isExpanded, setIsExpanded] = useState(false);

  const buttons = [
    ...FORMAT_ACTIONS.map((action) => (
      <FormatButton key={action.label} editor={editor} action={action} />
    )),
    <IconButton
      key="undo"
      icon={Undo}
      label="Undo typing"
      variant="plain"
      onPress={() => editor.getState().input?.undoEdit()}
    />,
    <IconButton
      key="redo"
      icon={Redo}
      label="Redo typing"
      variant="plain"
      onPress={() => editor.getState().input?.redoEdit()}
    />,
  ];
  const hasOverflow = slotCount < buttons.length;
  const visibleCount = hasOverflow ? Math.max(0, slotCount - 1) : buttons.length;

  return (
    <>
      {isExpanded && (
        <Row gap="none" isWrapping>
          {buttons.slice(visibleCount)}
        </Row>
      )}
      <Row gap="none">
        <Row
          gap="none"
          isFlexible
          style={styles.formats}
          onLayout={({ nativeEvent }) =>
            setSlotCount(Math.floor(nativeEvent.layout.width / MIN_TOUCH_SIZE))
          }
        >
          {buttons.slice(0, visibleCount)}
          {hasOverflow && (
            <IconButton
              icon={Type}
              label="More formats"
              variant="plain"
              aria-expanded={isExpanded}
              isActive={isExpanded}
              onPress={() => setIsExpanded(!isExpanded)}
            />
          )}
        </Row>
        {children}
      </Row>
    </>
  );
}

function FormatButton({ editor, action }: { editor: EditorStore; action: FormatAction }) {
  const isActive = useStore(
    editor,
    ({ snapshot }) => action.isActive && snapshot !== null && action.isActive(snapshot),
  );
  return (
    <IconButton
      icon={action.icon}
      label={action.label}
      variant="plain"
      isActive={isActive}
      aria-pressed={isActive}
      accessibilityState={{ selected: isActive }}
      onPress={() => editor.getState().input?.runCommand(action.command)}
    />
  );
}

const styles = StyleSheet.create({
  suggestions: { minHeight: MIN_TOUCH_SIZE, alignItems: 'center', gap: SPACING.small },
  formats: { minWidth: MIN_TOUCH_SIZE },
  // The buttons keep their space, so that the text above does not jump.
  hidden: { opacity: 0, pointerEvents: 'none' },
});
