import { Chip } from '@/components/common/Chip';
import { Dialog } from '@/components/common/Dialog';
import { Panel } from '@/components/common/Panel';
import { Row } from '@/components/common/Stack';
import { Text } from '@/components/common/Text';
import { SHORTCUTS, type KeyBinding } from '@/core/shortcuts/shortcuts';

const KEY_LABELS: Record<string, string> = {
  ArrowUp: 'Up arrow',
  ArrowDown: 'Down arrow',
  Escape: 'Esc',
  ',': 'Comma',
};

function formatBinding({ key, hasModifier }: KeyBinding): string {
  return `${hasModifier ? 'Ctrl or Cmd + ' : ''}${KEY_LABELS[key] ?? key.toUpperCase()}`;
}

export function ShortcutsDialog({ onClose }: { onClose: () => void }) {
  return (
    <Dialog title="Keyboard shortcuts" onClose={onClose}>
      <Panel role="list" tabIndex={0} gap="medium">
        {Object.values(SHORTCUTS).map((shortcut) => (
          <Row key={shortcut.description} role="listitem">
            <Text isFlexible>{shortcut.description}</Text>
            <Chip text={formatBinding(shortcut)} />
          </Row>
        ))}
      </Panel>
    </Dialog>
  );
}
