import { HStack, Image, Link, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityLabel,
  background,
  containerBackground,
  cornerRadius,
  font,
  foregroundStyle,
  lineLimit,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';

import type { WidgetUpdate } from '@/core/widgets/homeWidgets';

import { QUICK_ADD_BUTTONS } from '../quickAddButtons';

const SYMBOLS = {
  note: 'note.text',
  journal: 'book.closed',
  checklist: 'checklist',
  block: 'clock',
  meal: 'fork.knife',
  row: 'tablecells',
} as const;

export const QUICK_ADD_SYMBOL_BUTTONS = QUICK_ADD_BUTTONS.map(({ kind, label, link }) => ({
  label,
  link,
  symbol: SYMBOLS[kind],
}));

type SymbolButton = (typeof QUICK_ADD_SYMBOL_BUTTONS)[number];

/** The system's placeholder has no props. */
type QuickAddWidgetProps = { buttons?: SymbolButton[]; colors?: WidgetUpdate['colors'] };

/** Runs as source text in the widget extension, where only @expo/ui's exports are in scope. */
export function QuickAddWidget(props: QuickAddWidgetProps, environment: WidgetEnvironment) {
  'widget';
  if (!props.buttons || !props.colors) {
    return <Text modifiers={[containerBackground('clear', 'widget')]}>Daystrand</Text>;
  }

  const colors = props.colors[environment.colorScheme ?? 'light'];
  const columnCount = environment.widgetFamily === 'systemSmall' ? 2 : 3;

  function renderButton(button: SymbolButton) {
    return (
      <Link
        key={button.link}
        destination={button.link}
        modifiers={[accessibilityLabel(`Add: ${button.label}`)]}
      >
        <VStack spacing={3} modifiers={[background(colors.tones.plain.fill), cornerRadius(5)]}>
          <Spacer minLength={0} />
          <HStack>
            <Spacer minLength={0} />
            <Image systemName={button.symbol} size={18} color={colors.text} />
            <Spacer minLength={0} />
          </HStack>
          <Text modifiers={[font({ size: 11 }), foregroundStyle(colors.text), lineLimit(1)]}>
            {button.label}
          </Text>
          <Spacer minLength={0} />
        </VStack>
      </Link>
    );
  }

  return (
    <VStack
      spacing={5}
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
      ]}
    >
      <HStack spacing={5}>{props.buttons.slice(0, columnCount).map(renderButton)}</HStack>
      <HStack spacing={5}>
        {props.buttons.slice(columnCount, 2 * columnCount).map(renderButton)}
      </HStack>
    </VStack>
  );
}
