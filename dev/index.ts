import { createApp } from '@/app/root/createApp';
import type { Services } from '@/core/services/services';
import { createServices } from '@/platform/services/createServices';
import { registerRootComponent } from 'expo';

import { seedSampleJournal } from './samples/sampleJournal';
import { createFakeFoodSources } from '../test/fakes/fakeFoodSources';
import { createFakeGuidedModel } from '../test/fakes/fakeGuidedModel';

async function createDemoServices(): Promise<Services> {
  const services: Services = {
    ...(await createServices('demo')),
    foodSources: createFakeFoodSources(),
    guidedModel: createFakeGuidedModel(),
  };
  await seedSampleJournal(services);
  return services;
}

registerRootComponent(createApp(createDemoServices));
