import Cloud from 'lucide-react-native/icons/cloud';
import GitMerge from 'lucide-react-native/icons/git-merge';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Server from 'lucide-react-native/icons/server';

import { Button } from '@/components/common/Button';
import { Caption } from '@/components/common/Caption';
import { EmptyState } from '@/components/common/EmptyState';
import { Icon } from '@/components/common/Icon';
import { Panel } from '@/components/common/Panel';
import { ScrollScreen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { Column, Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { BackButton } from '@/components/ui/BackButton';

const FEATURES = [
  {
    icon: Server,
    title: 'A folder of your own',
    description: 'On any server or cloud storage that offers WebDAV. Daystrand has no account.',
  },
  {
    icon: LockKeyhole,
    title: 'Encrypted before it leaves',
    description: 'The server cannot read a word, a name or a photo.',
  },
  {
    icon: GitMerge,
    title: 'Merged, never replaced',
    description: 'What each device already has is kept, and it all works offline.',
  },
];

export function IntroStep({ onStart }: { onStart: () => void }) {
  return (
    <ScrollScreen
      header={
        <ScreenHeader title="Cloud sync" subtitle="Off | Your journal stays on this device" />
      }
      actions={
        <>
          <BackButton />
          <Button label="Set up sync" variant="primary" isFlexible onPress={onStart} />
        </>
      }
    >
      <EmptyState icon={Cloud} message="Keep one journal on your phone, tablet and computer." />
      <Column>
        {FEATURES.map(({ icon, title, description }) => (
          <Panel key={title}>
            <Row gap="medium">
              <Icon icon={icon} />
              <Column gap="none" isFlexible>
                <Text>{title}</Text>
                <Caption>{description}</Caption>
              </Column>
            </Row>
          </Panel>
        ))}
      </Column>
    </ScrollScreen>
  );
}
