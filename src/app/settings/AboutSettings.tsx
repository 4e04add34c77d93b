import { useNavigation } from '@react-navigation/native';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Scale from 'lucide-react-native/icons/scale';

import { ListRow } from '@/components/common/ListRow';
import { Section } from '@/components/common/Section';
import { runShortcut } from '@/stores/shortcutHandlers';

export function AboutSettings() {
  const navigation = useNavigation();
  return (
    <Section title="About">
      <ListRow
        label="Keyboard shortcuts"
        icon={Keyboard}
        onPress={() => runShortcut('listShortcuts')}
      />
      <ListRow
        label="Licences and credits"
        icon={Scale}
        onPress={() => navigation.navigate('Credits')}
      />
    </Section>
  );
}
