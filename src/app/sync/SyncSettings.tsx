import { useNavigation } from '@react-navigation/native';

import { ListRow } from '@/components/common/ListRow';
import { Section } from '@/components/common/Section';
import { joinLabels } from '@/core/text/joinLabels';

import { useSyncStatus } from './useSyncStatus';

export function SyncSettings() {
  const navigation = useNavigation();
  const { icon, title, detail } = useSyncStatus();
  return (
    <Section title="Sync">
      <ListRow
        icon={icon}
        label="Cloud sync"
        description={joinLabels(title, detail)}
        onPress={() => navigation.navigate('Sync')}
      />
    </Section>
  );
}
