import Bubbles from 'lucide-react-native/icons/bubbles';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { use, useState } from 'react';
import { StyleSheet, useWindowDimensions, type LayoutRectangle } from 'react-native';

import { createLazyScreen } from '@/app/routing/lazyScreen';
import { IconButton } from '@/components/common/Button';
import { Caption } from '@/components/common/Caption';
import { EmptyState } from '@/components/common/EmptyState';
import { Panel } from '@/components/common/Panel';
import { ScreenFocusContext } from '@/components/common/screenFocus';
import { Column, Row } from '@/components/common/Stack';
import { MIN_TOUCH_SIZE, SPACING } from '@/constants/layout';
import { layOutBubbles, paginateBubbleTags } from '@/core/tagTree/bubbleLayout';
import type { TagUsage } from '@/core/tagTree/tagUsage';

import { loadSkia } from './loadSkia';

const MIN_BUBBLE_RADIUS = 36;

const BubbleChart = createLazyScreen(
  () => loadSkia().then(() => import('./BubbleChart')),
  'BubbleChart',
);

type UsageChartProps = {
  tags: readonly TagUsage[];
  pageIndex: number;
  onChangePage: (pageIndex: number) => void;
};

/** The bubble chart of `tags`. It turns pages instead of shrinking, so every label stays legible. */
export function UsageChart({ tags, pageIndex: requestedPageIndex, onChangePage }: UsageChartProps) {
  const { fontScale } = useWindowDimensions();
  // In a browser, a mounted Skia canvas requests every animation frame, even when it is covered.
  const isScreenFocused = use(ScreenFocusContext);
  const [size, setSize] = useState<LayoutRectangle | null>(null);

  if (tags.every((tag) => tag.entryCount === 0)) {
    return (
      <Panel isFlexible>
        <EmptyState icon={Bubbles} message="Tags appear here as bubbles once entries use them." />
      </Panel>
    );
  }

  const frame = size && { ...size, minRadius: MIN_BUBBLE_RADIUS * fontScale };
  const pages = frame ? paginateBubbleTags(tags, frame) : [];
  const pageIndex = Math.min(requestedPageIndex, pages.length - 1);
  const pageTags = pages[pageIndex];

  return (
    <Panel role="region" aria-label="Tag chart" gap="none" isFlexible style={styles.panel}>
      <Column
        isFlexible
        // A covered screen measures 0, on which Skia cannot create a surface.
        onLayout={({ nativeEvent: { layout } }) => setSize(layout.height > 0 ? layout : null)}
      >
        {isScreenFocused && frame && pageTags && (
          <BubbleChart bubbles={layOutBubbles(pageTags, frame)} />
        )}
      </Column>
      <ChartPager pageIndex={pageIndex} pageCount={pages.length} onChange={onChangePage} />
    </Panel>
  );
}

type ChartPagerProps = {
  pageIndex: number;
  pageCount: number;
  onChange: (pageIndex: number) => void;
};

function ChartPager({ pageIndex, pageCount, onChange }: ChartPagerProps) {
  if (pageCount <= 1) {
    return (
      <Row style={styles.pager}>
        <Caption isCentered>Tap a bubble to see its entries</Caption>
      </Row>
    );
  }
  return (
    <Row style={styles.pager}>
      <IconButton
        icon={ChevronLeft}
        label="More used tags"
        variant="plain"
        shortcut="previousPeriod"
        isDisabled={pageIndex === 0}
        onPress={() => onChange(pageIndex - 1)}
      />
      <Caption role="status" isCentered style={styles.pageLabel}>
        {`Most used first | Page ${pageIndex + 1} of ${pageCount}`}
      </Caption>
      <IconButton
        icon={ChevronRight}
        label="Less used tags"
        variant="plain"
        shortcut="nextPeriod"
        isDisabled={pageIndex === pageCount - 1}
        onPress={() => onChange(pageIndex + 1)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  panel: { padding: SPACING.small },
  pager: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  pageLabel: { flexShrink: 1 },
});
