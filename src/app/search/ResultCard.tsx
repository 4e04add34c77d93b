import { Keyboard, Text as NativeText } from 'react-native';

import { useEntryNavigation } from '@/app/entries/useEntryNavigation';
import { useHasRouteParam } from '@/app/routing/useHasRouteParam';
import { Text } from '@/components/common/Text';
import { Card } from '@/components/ui/cards/Card';
import { ENTRY_KINDS, getEntryName } from '@/constants/entryKinds';
import { FONTS } from '@/constants/typography';
import { getEntryKind, getLocalDateTime } from '@/core/entries/entry';
import { MEAL_SLOT_LABELS } from '@/core/meals/mealSlots';
import type { TextSegment } from '@/core/search/highlights';
import type { SearchResult } from '@/core/search/searchResult';
import { joinLabels } from '@/core/text/joinLabels';
import { useLocale } from '@/stores/locale';
import { createThemedStyles } from '@/stores/theme';

const SOURCE_LABELS: Partial<Record<SearchResult['snippetSource'], string>> = {
  replies: 'Reply',
  attachments: 'File name',
  entryTags: 'Tags',
};

export function ResultCard({ result }: { result: SearchResult }) {
  const { entry, matchType, title, snippet, snippetSource } = result;
  const { formatDay } = useLocale();
  const { openEntry } = useEntryNavigation();
  const isOpen = useHasRouteParam('entryId', entry.id);
  const kind = ENTRY_KINDS[getEntryKind(entry)];

  function openResult() {
    Keyboard.dismiss();
    openEntry(entry.id);
  }

  return (
    <Card
      icon={kind.icon}
      name={getEntryName(entry)}
      caption={joinLabels(
        formatDay(getLocalDateTime(entry).day),
        entry.mealSlot ? MEAL_SLOT_LABELS[entry.mealSlot] : kind.label,
        SOURCE_LABELS[snippetSource],
        entry.isHidden === 1 && 'Hidden',
        matchType === 'meaning' && 'Related',
      )}
      isSelected={isOpen}
      onPress={openResult}
    >
      <HighlightedText variant="heading" segments={title} lineCount={2} />
      <HighlightedText variant="prose" segments={snippet} lineCount={3} />
    </Card>
  );
}

type HighlightedTextProps = {
  variant: 'heading' | 'prose';
  segments: TextSegment[];
  lineCount: number;
};

function HighlightedText({ variant, segments, lineCount }: HighlightedTextProps) {
  const styles = useStyles();
  if (segments.length === 0) return null;
  return (
    <Text variant={variant} numberOfLines={lineCount}>
      {segments.map(({ text, isMatch }, index) =>
        isMatch ? (
          <NativeText key={index} style={[styles.match, variant === 'prose' && styles.bold]}>
            {text}
          </NativeText>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

const useStyles = createThemedStyles((colors) => ({
  match: { color: colors.amber.text, backgroundColor: colors.amber.fill },
  bold: { fontFamily: FONTS.proseBold },
}));
