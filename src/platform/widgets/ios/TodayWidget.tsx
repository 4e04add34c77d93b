import { HStack, Image, Link, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityLabel,
  background,
  containerBackground,
  cornerRadius,
  font,
  foregroundStyle,
  lineLimit,
  padding,
  privacySensitive,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';

import type { TodayContent, WidgetRow, WidgetUpdate } from '@/core/widgets/homeWidgets';

/** The system's placeholder has no props. */
type TodayWidgetProps = { content?: TodayContent; colors?: WidgetUpdate['colors'] };

/** Runs as source text in the widget extension, where only @expo/ui's exports are in scope. */
export function TodayWidget(props: TodayWidgetProps, environment: WidgetEnvironment) {
  'widget';
  if (!props.content || !props.colors) {
    return <Text modifiers={[containerBackground('clear', 'widget')]}>Daystrand</Text>;
  }

  const content = props.content;
  const colors = props.colors[environment.colorScheme ?? 'light'];
  const isSmall = environment.widgetFamily === 'systemSmall';
  const maxWideRowCount = environment.widgetFamily === 'systemMedium' ? 3 : 9;
  const rows = content.rows.slice(0, isSmall ? 2 : maxWideRowCount);
  const omittedCount = content.totalRowCount - rows.length;
  const symbols = {
    block: 'hexagon.fill',
    event: 'hexagon',
    overlap: 'exclamationmark.triangle',
    dueItem: 'square',
  } as const;

  function renderText(text: string, size: number, color: string, weight: 'regular' | 'semibold') {
    return (
      <Text modifiers={[font({ size, weight }), foregroundStyle(color), lineLimit(1)]}>{text}</Text>
    );
  }

  function renderRow(row: WidgetRow, index: number) {
    const tone = colors.tones[row.tone];
    return (
      <Link
        key={index}
        destination={row.link}
        modifiers={[accessibilityLabel(row.accessibilityLabel), privacySensitive()]}
      >
        <HStack
          spacing={5}
          modifiers={[
            padding({ horizontal: 6, vertical: isSmall ? 2 : 3 }),
            background(tone.fill),
            cornerRadius(5),
          ]}
        >
          <Image systemName={symbols[row.marker]} size={10} color={tone.text} />
          <VStack alignment="leading" spacing={0}>
            {renderText(row.title, 13, tone.text, 'semibold')}
            {isSmall && renderText(row.detail, 11, tone.text, 'regular')}
          </VStack>
          <Spacer minLength={0} />
          {!isSmall && renderText(row.detail, 12, tone.text, 'regular')}
        </HStack>
      </Link>
    );
  }

  function renderKcal(kcal: TodayContent['kcal']) {
    // The small size has no room for the status, and colour must not stand for it.
    const text = isSmall ? kcal.total : `${kcal.total} | ${kcal.status}`;
    const color = isSmall ? colors.text : colors.tones[kcal.tone].text;
    return <Link destination={kcal.link}>{renderText(text, 12, color, 'semibold')}</Link>;
  }

  return (
    <VStack
      alignment="leading"
      spacing={3}
      modifiers={[
        containerBackground(
          {
            type: 'linearGradient',
            colors: [colors.backgroundStart, colors.backgroundEnd],
            startPoint: { x: 0, y: 0 },
            endPoint: { x: 1, y: 1 },
          },
          'widget',
        ),
        widgetURL(content.link),
      ]}
    >
      <HStack>
        {renderText(content.heading, 15, colors.text, 'semibold')}
        <Spacer minLength={0} />
        {!isSmall && renderText(content.summary, 12, colors.secondaryText, 'regular')}
      </HStack>
      {rows.map(renderRow)}
      {rows.length === 0 && (
        <Text modifiers={[font({ size: 13 }), foregroundStyle(colors.secondaryText)]}>
          {content.emptyMessage}
        </Text>
      )}
      <Spacer minLength={0} />
      <HStack spacing={0}>
        {content.kcal.total !== '' && renderKcal(content.kcal)}
        <Spacer minLength={0} />
        {omittedCount > 0 &&
          renderText(`${omittedCount} more`, 12, colors.secondaryText, 'regular')}
      </HStack>
    </VStack>
  );
}
