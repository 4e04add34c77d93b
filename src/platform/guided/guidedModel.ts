import type { GuidedModel } from '@/core/guided/guidedModel';

/** Android's on-device model reports usage to Google, so the app does not include it. */
export const guidedModel: GuidedModel = {
  getAvailability: () => Promise.resolve('unavailable'),
  generateText: () => Promise.reject(new Error('generateText requires an available model.')),
};
