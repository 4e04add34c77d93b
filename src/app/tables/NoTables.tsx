import type { LucideIcon } from 'lucide-react-native';
import Moon from 'lucide-react-native/icons/moon';
import Plus from 'lucide-react-native/icons/plus';
import Sun from 'lucide-react-native/icons/sun';
import Table2 from 'lucide-react-native/icons/table-2';
import Wallet from 'lucide-react-native/icons/wallet';
import Weight from 'lucide-react-native/icons/weight';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Column, Row } from '@/components/common/Stack';
import { STARTER_NAMES, STARTERS, type StarterName } from '@/core/tables/starters';

import { useTableNavigation } from './useTableNavigation';

export const STARTER_ICONS: Record<StarterName, LucideIcon> = {
  weight: Weight,
  mood: Sun,
  spending: Wallet,
  sleep: Moon,
};

/** The empty state of every screen that needs a table. `children` are further ways to create one. */
export function NoTables({ afterSave, children }: { afterSave?: 'back'; children?: ReactNode }) {
  const { createTable } = useTableNavigation();
  return (
    <EmptyState
      icon={Table2}
      message="Track anything in a table of your own. Start with one of these, or from scratch."
    >
      <Column style={styles.actions}>
        <Row isWrapping>
          {STARTER_NAMES.map((name) => (
            <Button
              key={name}
              label={STARTERS[name].name}
              icon={STARTER_ICONS[name]}
              onPress={() => createTable(name, afterSave)}
              style={styles.starter}
            />
          ))}
        </Row>
        <Button label="Blank table" icon={Plus} onPress={() => createTable('blank', afterSave)} />
        {children}
      </Column>
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  actions: { width: '100%', maxWidth: 360 },
  starter: { flexGrow: 1, minWidth: '49%' },
});
