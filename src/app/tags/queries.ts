import { useRead } from '@/app/data/useRead';
import { useWrite } from '@/app/data/useWrite';
import { saveTag } from '@/core/tags/savedTags';
import { matchesTagQuery, type Tag } from '@/core/tags/tagLabel';
import { getTag, getTagsByEntry, listTagSuggestions } from '@/core/tags/tagQueries';

export function useTag(tagId: string | undefined) {
  return useRead(['tag', tagId], (reader) => getTag(reader, tagId ?? ''), {
    enabled: tagId !== undefined,
  });
}

/** `undefined` without `tagId` and while loading. A private tag reads like a deleted one. */
export function useTagLabel(tagId: string | undefined): string | undefined {
  const { data: tag } = useTag(tagId);
  return tag === null ? 'Unknown tag' : tag?.label;
}

export function useEntryTags(entryId: string) {
  return useRead(['entryTags', entryId], async (reader) => {
    const tagsByEntry = await getTagsByEntry(reader, [entryId]);
    return tagsByEntry.get(entryId) ?? [];
  });
}

/** Empty while `query` is `null`. */
export function useTagSuggestions(query: string | null, excludedLabels: readonly string[]): Tag[] {
  const { data: tags = [] } = useRead(
    ['tagSuggestions', query, excludedLabels],
    (reader) => listTagSuggestions(reader, { query: query ?? '', excludedLabels }),
    { enabled: query !== null, keepsPreviousData: true, gcTime: 0 },
  );
  // The result of the previous query stays on screen while the next one loads.
  return query === null ? [] : tags.filter((tag) => matchesTagQuery(tag.label, query));
}

export function useSaveTag() {
  return useWrite(saveTag);
}
