import { createApp } from '@/app/root/createApp';
import type { Services } from '@/core/services/services';
import { createServices } from '@/platform/services/createServices';
import { registerRootComponent } from 'expo';

import { createFakeFoodSources } from '../test/fakes/fakeFoodSources';
import { seedSampleJournal } from './samples/sampleJournal';

async function createDemoServices(): Promise<Services> {
  const services: Services = {
    ...(await createServices('demo')),
    foodSources: createFakeFoodSources(),
  };
  await seedSampleJournal(services);
  return services;
}

registerRootComponent(createApp(createDemoServices));
