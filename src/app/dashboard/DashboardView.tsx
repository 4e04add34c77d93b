import ChartLine from 'lucide-react-native/icons/chart-line';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { NoTables } from '@/app/tables/NoTables';
import { EmptyState } from '@/components/common/EmptyState';
import { QueryView } from '@/components/common/QueryView';
import type { WidgetData } from '@/core/dashboard/widgetData';
import type { Widget } from '@/core/dashboard/widgets';

import { AddWidgetButton } from './AddWidgetButton';
import { useDashboard } from './queries';
import { WidgetCard } from './widgets/WidgetCard';
import { WidgetColumns } from './widgets/WidgetColumns';
import { WidgetDialog } from './widgets/WidgetDialog';
import { WidgetMenu } from './widgets/WidgetMenu';

export function DashboardView() {
  const [menuData, setMenuData] = useState<WidgetData | null>(null);
  const [editedWidget, setEditedWidget] = useState<Widget | null>(null);

  return (
    <QueryView query={useDashboard()}>
      {({ tables, widgets }) => (
        <ScrollView contentContainerStyle={styles.content}>
          {tables.length === 0 && <NoTables />}
          {tables.length > 0 && widgets.length === 0 && (
            <EmptyState
              icon={ChartLine}
              message="See a count, a sum, an average or a trend from any of your tables."
            >
              <AddWidgetButton isLabelled />
            </EmptyState>
          )}
          <WidgetColumns widgets={widgets}>
            {(data) => (
              <WidgetCard
                // An edited widget returns to the current period.
                key={JSON.stringify(data.widget)}
                currentData={data}
                onOpenMenu={() => setMenuData(data)}
              />
            )}
          </WidgetColumns>
          {menuData && (
            <WidgetMenu
              data={menuData}
              widgets={widgets}
              onEdit={() => setEditedWidget(menuData.widget)}
              onClose={() => setMenuData(null)}
            />
          )}
          {editedWidget && (
            <WidgetDialog
              title="Edit widget"
              initialWidget={editedWidget}
              tables={tables}
              onClose={() => setEditedWidget(null)}
            />
          )}
        </ScrollView>
      )}
    </QueryView>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1 } });
