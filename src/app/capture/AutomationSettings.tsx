import { useNavigation } from '@react-navigation/native';
import Inbox from 'lucide-react-native/icons/inbox';
import Workflow from 'lucide-react-native/icons/workflow';

import { ListRow } from '@/components/common/ListRow';
import { Section } from '@/components/common/Section';
import { formatCount } from '@/core/text/formatCount';

import { setPostponedCaptures, usePendingCaptures } from './pendingCaptures';

export function AutomationSettings() {
  const navigation = useNavigation();
  const pendingCount = usePendingCaptures().length;
  return (
    <Section title="Other apps">
      <ListRow
        icon={Workflow}
        label="Automations"
        description="Links that add notes, checklist items and table rows"
        onPress={() => navigation.navigate('Automations')}
      />
      {pendingCount > 0 && (
        <ListRow
          icon={Inbox}
          label="Waiting for your answer"
          description={formatCount(pendingCount, 'request')}
          onPress={() => setPostponedCaptures([])}
        />
      )}
    </Section>
  );
}
