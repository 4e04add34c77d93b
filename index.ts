import { registerRootComponent } from 'expo';

import { processCaptures } from '@/app/capture/processCaptures';
import { createApp } from '@/app/root/createApp';
import { refreshWidgets } from '@/app/widgets/refreshWidgets';
import { runRoutines } from '@/core/routines/runRoutines';
import { createServicesLoader } from '@/core/services/servicesLoader';
import { syncInBackground } from '@/core/sync/backgroundSync';
import { registerBackgroundJobs } from '@/platform/background/backgroundRefresh';
import { createServices } from '@/platform/services/createServices';
import { registerWidgetTask } from '@/platform/widgets/widgetTask';

const loadServices = createServicesLoader(() => createServices('journal'));

registerBackgroundJobs(loadServices, [
  processCaptures,
  runRoutines,
  syncInBackground,
  refreshWidgets,
]);
registerWidgetTask(() => loadServices().then(refreshWidgets));
registerRootComponent(createApp(loadServices));
