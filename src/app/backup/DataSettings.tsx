import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';

import { ListRow } from '@/components/common/ListRow';
import { Section } from '@/components/common/Section';
import { useLocale } from '@/stores/locale';

import { formatLastBackup, useBackupState } from './queries';

export function DataSettings() {
  const navigation = useNavigation();
  const locale = useLocale();
  const { data: state } = useBackupState();
  return (
    <Section title="Your data">
      <ListRow
        icon={Archive}
        label="Backup, export and import"
        description={state && formatLastBackup(state, locale)}
        onPress={() => navigation.navigate('Data')}
      />
    </Section>
  );
}
