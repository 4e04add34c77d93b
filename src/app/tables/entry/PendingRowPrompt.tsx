import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';

import { Button } from '@/components/common/Button';
import { Caption } from '@/components/common/Caption';
import { Row } from '@/components/common/Stack';

export function PendingRowPrompt({ entryId }: { entryId: string }) {
  const navigation = useNavigation();
  return (
    <Row gap="medium">
      <Caption isFlexible>This row counts once it is filled in.</Caption>
      <Button
        label="Fill in"
        icon={Pencil}
        onPress={() => navigation.navigate('EntryEditor', { entryId, afterSave: 'back' })}
      />
    </Row>
  );
}
