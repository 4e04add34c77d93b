import { useNavigation, type NavigationProp } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import type { ScreenProps } from '@/app/routing/routeTypes';
import { SectionBackButton } from '@/app/routing/SectionBackButton';
import { NewTemplateMenu } from '@/app/templates/NewTemplateMenu';
import { TemplateList } from '@/app/templates/TemplateList';
import { useTemplateNavigation } from '@/app/templates/useTemplateNavigation';
import { IconButton } from '@/components/common/Button';
import { ScrollScreen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { SegmentedControl } from '@/components/common/SegmentedControl';

import { RoutineList } from './RoutineList';

export type RoutinesParams = { tab?: string };

const ROUTINES_TAB = {
  value: 'routines',
  label: 'Routines',
  description: 'Entries that add themselves',
};
const TEMPLATES_TAB = {
  value: 'templates',
  label: 'Templates',
  description: 'Entries to start from',
};

export function RoutinesScreen({ route }: ScreenProps<RoutinesParams | undefined>) {
  const navigation =
    useNavigation<NavigationProp<{ Routines: RoutinesParams; NewRoutine: undefined }>>();
  const { createTemplate, openTemplate } = useTemplateNavigation();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isTemplatesTab = route.params?.tab === TEMPLATES_TAB.value;
  const selectedTab = isTemplatesTab ? TEMPLATES_TAB : ROUTINES_TAB;
  const openMenu = () => setIsMenuOpen(true);

  return (
    <ScrollScreen
      header={<ScreenHeader title={selectedTab.label} subtitle={selectedTab.description} />}
      actions={
        <>
          <SectionBackButton />
          <SegmentedControl
            label="List"
            role="tab"
            options={[ROUTINES_TAB, TEMPLATES_TAB]}
            value={selectedTab.value}
            onChange={(tab) => navigation.setParams({ tab })}
          />
          <IconButton
            icon={Plus}
            label={isTemplatesTab ? 'New template' : 'New routine'}
            variant="primary"
            onPress={isTemplatesTab ? openMenu : () => navigation.navigate('NewRoutine')}
          />
        </>
      }
    >
      {isTemplatesTab ? (
        <TemplateList onSelect={({ id }) => openTemplate(id)} onCreate={openMenu} />
      ) : (
        <RoutineList />
      )}
      {isMenuOpen && (
        <NewTemplateMenu onSelect={createTemplate} onClose={() => setIsMenuOpen(false)} />
      )}
    </ScrollScreen>
  );
}
