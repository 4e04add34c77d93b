import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { IconButton } from '@/components/common/Button';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { Row } from '@/components/common/Stack';
import { useWindowLayout } from '@/components/common/useWindowLayout';
import type { TimeRange } from '@/core/time/clock';

import { BlockFormDialog } from './newBlock/BlockFormDialog';
import { QuickAddBar } from './newBlock/QuickAddBar';
import { useQuickAddForm } from './newBlock/useQuickAddForm';
import { PeriodStepper } from './PeriodStepper';
import { VIEW_OPTIONS, type PeriodNavigation } from './usePeriodNavigation';

type PlannerActionsProps = { navigation: PeriodNavigation; onAdd: (range: TimeRange) => void };

export function PlannerActions({ navigation, onAdd }: PlannerActionsProps) {
  const { isWide, hasListPane: hasQuickAddBar } = useWindowLayout();
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const form = useQuickAddForm(navigation.period.day, {
    onAdd,
    onDone: () => setIsDialogOpen(false),
  });

  function addBlock() {
    if (!hasQuickAddBar) setIsDialogOpen(true);
    else if (form.text.trim()) form.saveBlock();
    else form.openEditor();
  }

  return (
    <>
      {isWide && <PeriodStepper navigation={navigation} />}
      {hasQuickAddBar && <QuickAddBar form={form} />}
      <Row isFlexible={!hasQuickAddBar} style={hasQuickAddBar && styles.views}>
        <SegmentedControl
          label="View"
          role="tab"
          options={VIEW_OPTIONS}
          value={navigation.period.view}
          onChange={navigation.setView}
        />
      </Row>
      <IconButton icon={Plus} label="Add" variant="primary" onPress={addBlock} />
      {isDialogOpen && <BlockFormDialog form={form} />}
    </>
  );
}

const styles = StyleSheet.create({ views: { width: '26%' } });
