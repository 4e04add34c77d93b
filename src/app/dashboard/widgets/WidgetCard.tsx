import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useTableNavigation } from '@/app/tables/useTableNavigation';
import { IconButton } from '@/components/common/Button';
import { Caption } from '@/components/common/Caption';
import { Panel } from '@/components/common/Panel';
import { Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { useWindowLayout } from '@/components/common/useWindowLayout';
import { SPACING } from '@/constants/layout';
import type { WidgetData } from '@/core/dashboard/widgetData';
import { useLocale } from '@/stores/locale';

import { formatWidgetPeriod, formatWidgetTitle, OPERATION_LABELS } from '../labels';
import { useWidgetData } from '../queries';
import { WidgetBody } from './WidgetBody';

type WidgetCardProps = { currentData: WidgetData; onOpenMenu: () => void };

export function WidgetCard({ currentData, onOpenMenu }: WidgetCardProps) {
  const locale = useLocale();
  const { isCramped } = useWindowLayout();
  const { logRow } = useTableNavigation();
  const { widget, table } = currentData;
  const [offset, setOffset] = useState(0);
  const { data: earlierData } = useWidgetData({ widget, table, offset }, { enabled: offset > 0 });
  const data = offset > 0 && earlierData ? earlierData : currentData;
  const { content } = data;
  const title = formatWidgetTitle(data);
  const isTrend = content.type === 'trend';
  const plotCaption = isTrend && (
    <Caption>{`${OPERATION_LABELS[content.statistic]} by ${widget.period}`}</Caption>
  );
  const stepName = isTrend ? `${widget.period}s` : widget.period;

  return (
    <Panel role="group" aria-label={title} gap="none" isFlexible style={styles.card}>
      <Row style={styles.header}>
        <Text
          variant={content.type === 'number' ? 'labelStrong' : 'heading'}
          role="heading"
          aria-level={2}
          numberOfLines={3}
          isFlexible
        >
          {title}
        </Text>
        {!isCramped && plotCaption}
        <IconButton
          icon={Ellipsis}
          label={`Actions for ${title}`}
          variant="plain"
          onPress={onOpenMenu}
        />
      </Row>
      {isCramped && plotCaption}
      <WidgetBody data={data} />
      <Row gap="none" style={styles.footer}>
        {data.span && (
          <>
            <IconButton
              icon={ChevronLeft}
              label={`Previous ${stepName}`}
              variant="plain"
              onPress={() => setOffset(offset + 1)}
            />
            <IconButton
              icon={ChevronRight}
              label={`Next ${stepName}`}
              variant="plain"
              isDisabled={offset === 0}
              onPress={() => setOffset(offset - 1)}
            />
          </>
        )}
        <Caption isFlexible>{isTrend ? formatWidgetPeriod(data, locale) : ''}</Caption>
        <IconButton
          icon={Plus}
          label={`Log a row in ${table.name}`}
          variant="plain"
          onPress={() => logRow(table.id)}
        />
      </Row>
    </Panel>
  );
}

// The buttons reach the card's edges, so that their icons line up with its content.
const styles = StyleSheet.create({
  card: { paddingVertical: 0, overflow: 'hidden' },
  header: { marginRight: -SPACING.medium },
  footer: { marginHorizontal: -SPACING.medium },
});
