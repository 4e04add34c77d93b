import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';

import { useServices } from '@/app/data/services';
import { useTables } from '@/app/tables/entry/queries';
import { AddTableButton } from '@/app/tables/TablesView';
import { Button, IconButton } from '@/components/common/Button';
import { createWidget, type Widget } from '@/core/dashboard/widgets';
import { showToast } from '@/stores/toast';

import { WidgetDialog } from './widgets/WidgetDialog';

/** Without any table, it offers to create one instead. */
export function AddWidgetButton({ isLabelled }: { isLabelled?: boolean }) {
  const { generateId } = useServices();
  const { data: tables } = useTables();
  const [widget, setWidget] = useState<Widget | null>(null);
  if (tables?.length === 0) return <AddTableButton />;

  function startWidget() {
    if (tables?.[0]) setWidget(createWidget(generateId(), tables[0].id));
  }

  return (
    <>
      {isLabelled ? (
        <Button label="Add your first widget" onPress={startWidget} />
      ) : (
        <IconButton icon={Plus} label="Add widget" variant="primary" onPress={startWidget} />
      )}
      {widget && tables && (
        <WidgetDialog
          title="New widget"
          initialWidget={widget}
          tables={tables}
          onSaved={() => showToast({ message: 'Widget added' })}
          onClose={() => setWidget(null)}
        />
      )}
    </>
  );
}
