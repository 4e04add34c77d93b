import { FormRow } from '@/components/common/FormRow';
import { Section } from '@/components/common/Section';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import type { Option } from '@/components/common/Select';
import { Row } from '@/components/common/Stack';
import { PALETTE_NAMES } from '@/constants/palettes';
import { setFeedLayout, useFeedLayout, type FeedLayout } from '@/stores/feedLayout';
import { updateTheme, useThemeStore, type ThemeMode } from '@/stores/theme';

import { PaletteSwatch } from './PaletteSwatch';

const THEME_OPTIONS: Option<ThemeMode>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

const LAYOUT_OPTIONS: Option<FeedLayout>[] = [
  { value: 'list', label: 'List' },
  { value: 'waterfall', label: 'Waterfall' },
];

export function AppearanceSettings() {
  const feedLayout = useFeedLayout();
  const theme = useThemeStore();
  return (
    <Section title="Appearance">
      <Row role="radiogroup" aria-label="Palette">
        {PALETTE_NAMES.map((paletteName) => (
          <PaletteSwatch
            key={paletteName}
            paletteName={paletteName}
            isSelected={paletteName === theme.paletteName}
            onPress={() => updateTheme({ paletteName })}
          />
        ))}
      </Row>
      <FormRow label="Theme">
        <SegmentedControl
          label="Theme"
          options={THEME_OPTIONS}
          value={theme.mode}
          onChange={(mode) => updateTheme({ mode })}
        />
      </FormRow>
      <FormRow label="Feed">
        <SegmentedControl
          label="Feed layout"
          options={LAYOUT_OPTIONS}
          value={feedLayout}
          onChange={setFeedLayout}
        />
      </FormRow>
    </Section>
  );
}
