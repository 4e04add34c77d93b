import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Pencil from 'lucide-react-native/icons/pencil';
import Table2 from 'lucide-react-native/icons/table-2';
import Trash from 'lucide-react-native/icons/trash';

import { useTableNavigation } from '@/app/tables/useTableNavigation';
import { MenuDialog, type MenuItem } from '@/components/common/MenuDialog';
import type { WidgetData } from '@/core/dashboard/widgetData';

import { formatWidgetTitle } from '../labels';
import { useDeleteWidget, useMoveWidget } from '../queries';

type WidgetMenuProps = {
  data: WidgetData;
  widgets: WidgetData[];
  onEdit: () => void;
  onClose: () => void;
};

export function WidgetMenu({ data, widgets, onEdit, onClose }: WidgetMenuProps) {
  const { openTable, openReport } = useTableNavigation();
  const { mutate: moveWidget } = useMoveWidget();
  const { mutate: deleteWidget } = useDeleteWidget();
  const { id: widgetId, tableId } = data.widget;
  const index = widgets.findIndex(({ widget }) => widget.id === widgetId);

  const moves = [
    { label: 'Move to the top', icon: ArrowUpToLine, targetIndex: 0, isAvailable: index > 1 },
    { label: 'Move earlier', icon: ArrowUp, targetIndex: index - 1, isAvailable: index > 0 },
    {
      label: 'Move later',
      icon: ArrowDown,
      targetIndex: index + 1,
      isAvailable: index < widgets.length - 1,
    },
  ];
  const items: MenuItem[] = [
    { label: 'Edit widget', icon: Pencil, onPress: onEdit },
    ...moves
      .filter((move) => move.isAvailable)
      .map(({ label, icon, targetIndex }) => ({
        label,
        icon,
        onPress: () => moveWidget({ widgetId, targetIndex }),
      })),
    { label: 'Open table', icon: Table2, onPress: () => openTable(tableId) },
    { label: 'Open report', icon: ChartLine, onPress: () => openReport(tableId) },
    {
      label: 'Remove widget',
      icon: Trash,
      isDestructive: true,
      onPress: () => deleteWidget(widgetId),
    },
  ];
  return <MenuDialog title={formatWidgetTitle(data)} items={items} onClose={onClose} />;
}
