import type { ReadDefinition } from '@/app/data/usePrefetch';
import { listTagUsage, type TagUsage } from '@/core/tagTree/tagUsage';
import { sortTagsByLabel } from '@/core/tagTree/treeRows';

// Apart from queries.ts, so that prefetching it does not load the code that rewrites tags.
export const TAG_USAGE_READ: ReadDefinition<TagUsage[]> = {
  key: ['tagUsage'],
  read: async (reader) => sortTagsByLabel(await listTagUsage(reader)),
};
