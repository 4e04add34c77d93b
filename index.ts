import { registerRootComponent } from 'expo';

import { createApp } from '@/app/root/createApp';
import { createServices } from '@/platform/services/createServices';

registerRootComponent(createApp(() => createServices('journal')));
