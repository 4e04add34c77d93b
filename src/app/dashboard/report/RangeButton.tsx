import CalendarRange from 'lucide-react-native/icons/calendar-range';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';

import { DayRangeFields } from '@/app/tables/controls/DayRangeFields';
import { Button } from '@/components/common/Button';
import { Dialog } from '@/components/common/Dialog';
import { FieldButton } from '@/components/common/FieldButton';
import { OptionList } from '@/components/common/Select';
import type { DaySpan } from '@/core/time/days';
import { addPeriods, getPeriod, type PeriodUnit } from '@/core/time/periods';
import { useLocale, type Locale } from '@/stores/locale';

import { formatDayRange } from '../labels';

type RangeButtonProps = { range: Partial<DaySpan>; onChange: (range: Partial<DaySpan>) => void };

function listPresets({
  today,
  firstWeekday,
}: Locale): { label: string; range: Partial<DaySpan> }[] {
  const getRange = (unit: PeriodUnit, offset: number) =>
    getPeriod(addPeriods(today, unit, -offset), unit, firstWeekday);
  return [
    { label: 'This week', range: getRange('week', 0) },
    { label: 'This month', range: getRange('month', 0) },
    { label: 'Last month', range: getRange('month', 1) },
    { label: 'This year', range: getRange('year', 0) },
    { label: 'Last year', range: getRange('year', 1) },
    { label: 'All time', range: {} },
  ];
}

export function RangeButton({ range, onChange }: RangeButtonProps) {
  const locale = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  const presets = listPresets(locale);
  const closeDialog = () => setIsOpen(false);

  function selectPreset(index: number) {
    onChange(presets[index]?.range ?? {});
    closeDialog();
  }

  return (
    <>
      <FieldButton
        label="Dates"
        value={formatDayRange(range, locale)}
        icon={CalendarRange}
        trailingIcon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog
          title="Dates"
          onClose={closeDialog}
          actions={<Button label="Done" variant="primary" isFlexible onPress={closeDialog} />}
        >
          <OptionList
            label="Common ranges"
            options={presets.map(({ label }, index) => ({ value: index, label }))}
            value={presets.findIndex(
              (preset) =>
                preset.range.firstDay === range.firstDay && preset.range.lastDay === range.lastDay,
            )}
            onChange={selectPreset}
          />
          <DayRangeFields value={range} onChange={onChange} />
        </Dialog>
      )}
    </>
  );
}
