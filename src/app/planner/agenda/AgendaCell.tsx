import { useState } from 'react';

import { getItemName as getDueItemName } from '@/app/checklists/itemLabels';
import { useOpenTag } from '@/app/tags/useOpenTag';
import { Dialog } from '@/components/common/Dialog';
import { Text } from '@/components/common/Text';
import { Touchable } from '@/components/common/Touchable';
import { useWindowLayout } from '@/components/common/useWindowLayout';
import { SPACING } from '@/constants/layout';
import { MAX_GRID_FONT_SCALE } from '@/constants/typography';
import { listDayLongItems, type DayPlan } from '@/core/planner/plan';
import { isPrivateItem } from '@/core/planner/plannerItems';
import { joinLabels } from '@/core/text/joinLabels';
import { useLocale } from '@/stores/locale';
import { createThemedStyles } from '@/stores/theme';

import { DayAgenda } from './DayAgenda';
import { getItemName } from '../itemLabels';
import { useItemOpener } from '../useItemOpener';

type AgendaRow = { id: string; name: string; fullName?: string; onPress: () => void };

/** A day's agenda in the width of a week column. Due items and the overflow open in a dialog. */
export function AgendaCell({ dayPlan }: { dayPlan: DayPlan }) {
  const styles = useStyles();
  const { formatDayHeading } = useLocale();
  const { hasListPane, isShort } = useWindowLayout();
  const maxRowCount = isShort ? 1 : 2;
  const { openItem, itemDialog } = useItemOpener();
  const openTag = useOpenTag();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const openDialog = () => setIsDialogOpen(true);

  const rows: AgendaRow[] = [
    ...listDayLongItems(dayPlan).map((item) => ({
      id: item.id,
      name: getItemName(item),
      onPress: isPrivateItem(item) ? openDialog : () => openItem(item),
    })),
    ...dayPlan.eventTags.map(({ id, label }) => ({ id, name: label, onPress: () => openTag(id) })),
    ...dayPlan.dueItems.map((item) => ({
      id: item.id,
      name: getDueItemName(item),
      fullName: joinLabels(item.completedAt === null ? 'Due' : 'Done', getDueItemName(item)),
      onPress: openDialog,
    })),
  ];
  const overflowText = `+${rows.length - maxRowCount + 1}`;
  const overflowRow = {
    id: 'more',
    name: overflowText,
    fullName: `${overflowText} more`,
    onPress: openDialog,
  };
  const shownRows: AgendaRow[] =
    rows.length > maxRowCount ? [...rows.slice(0, maxRowCount - 1), overflowRow] : rows;

  return (
    <>
      {shownRows.map(({ id, name, fullName = name, onPress }) => (
        <Touchable
          key={id}
          label={fullName}
          hitSlop={{ top: SPACING.medium, bottom: SPACING.medium }}
          onPress={onPress}
          style={[styles.row, hasListPane && styles.wideRow]}
        >
          <Text variant="small" numberOfLines={1} maxFontSizeMultiplier={MAX_GRID_FONT_SCALE}>
            {hasListPane ? fullName : name}
          </Text>
        </Touchable>
      ))}
      {isDialogOpen && (
        <Dialog title={formatDayHeading(dayPlan.day)} onClose={() => setIsDialogOpen(false)}>
          <DayAgenda dayPlan={dayPlan} />
        </Dialog>
      )}
      {itemDialog}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { paddingVertical: SPACING.small, paddingHorizontal: 3, backgroundColor: colors.field },
  wideRow: { paddingHorizontal: 8 },
}));
