/**
 * Serves the desktop app from a cache. A new version waits until every window has closed, so an
 * open window can always load the rest of its own version.
 */
import { clientsClaim } from 'workbox-core';
import { createHandlerBoundToURL, precacheAndRoute, type PrecacheEntry } from 'workbox-precaching';
import { NavigationRoute, registerRoute } from 'workbox-routing';

import { handleShareTarget } from '@/platform/capture/shareTarget';

declare const self: { __WB_MANIFEST: PrecacheEntry[] };

precacheAndRoute(self.__WB_MANIFEST);
registerRoute(new NavigationRoute(createHandlerBoundToURL('/index.html')));
registerRoute('/share', handleShareTarget, 'POST');
clientsClaim();
