import { createPersistedStore } from './persistedStore';

export type FeedLayout = 'list' | 'waterfall';

export const useFeedLayoutStore = createPersistedStore<{ layout: FeedLayout }>('feedLayout', {
  layout: 'list',
});

export function useFeedLayout(): FeedLayout {
  return useFeedLayoutStore((state) => state.layout);
}

export function setFeedLayout(layout: FeedLayout): void {
  useFeedLayoutStore.setState({ layout });
}
