import KeyRound from 'lucide-react-native/icons/key-round';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';

import { useCopyText } from '@/app/data/useCopyText';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { ListRow } from '@/components/common/ListRow';
import { QueryView } from '@/components/common/QueryView';
import { ScrollScreen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { Section } from '@/components/common/Section';
import { Column } from '@/components/common/Stack';
import { TextField } from '@/components/common/TextField';
import { BackButton } from '@/components/ui/BackButton';
import { CodePanel } from '@/components/ui/CodePanel';

import { EntryLinks, TargetLinks } from './LinkSections';
import { useLinkKey, useReplaceLinkKey } from './queries';

export function AutomationsScreen() {
  const [searchText, setSearchText] = useState('');
  return (
    <ScrollScreen
      header={<ScreenHeader title="Automations" subtitle="Add to Daystrand from other apps" />}
      actions={
        <>
          <BackButton />
          <TextField
            label="Find a checklist or table"
            placeholder="Find a checklist or table"
            icon={Search}
            isFlexible
            value={searchText}
            onChangeText={setSearchText}
          />
        </>
      }
    >
      <QueryView query={useLinkKey()}>
        {(linkKey) => (
          <Column gap="section">
            {searchText === '' && <KeySection linkKey={linkKey} />}
            {searchText === '' && <EntryLinks linkKey={linkKey} />}
            <TargetLinks linkKey={linkKey} searchText={searchText} />
          </Column>
        )}
      </QueryView>
    </ScrollScreen>
  );
}

function KeySection({ linkKey }: { linkKey: string }) {
  const copyText = useCopyText();
  const replaceKey = useReplaceLinkKey();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Section
      title="Private key"
      description="A link with this key adds without asking. Any other link asks first. The links below include the key, so keep them to yourself."
    >
      <CodePanel label="Key" code={linkKey} onCopy={() => copyText(linkKey, 'Key copied')} />
      <ListRow
        icon={KeyRound}
        label="Replace the key"
        trailing={null}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Replace the key?"
          message="Links with the old key will ask before they add anything."
          confirmLabel="Replace"
          onConfirm={() => replaceKey.mutate()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Section>
  );
}
