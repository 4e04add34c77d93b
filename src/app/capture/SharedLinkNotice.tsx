import Link from 'lucide-react-native/icons/link';

import { useRead } from '@/app/data/useRead';
import { useRecipeNavigation } from '@/app/recipes/useRecipeNavigation';
import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { isSharedDraft } from '@/core/capture/captures';
import type { EntryRow } from '@/core/database/schema/entries';
import { findPageUrl, getSiteName } from '@/core/recipes/sourceUrl';

/** Offers to import the link in a new entry that a share created. */
export function SharedLinkNotice({ entry }: { entry: Pick<EntryRow, 'id' | 'body'> }) {
  const { importRecipe } = useRecipeNavigation();
  const isShared = useRead(['isSharedDraft', entry.id], (reader) =>
    isSharedDraft(reader, entry.id),
  );

  const url = isShared.data ? findPageUrl(entry.body) : null;
  if (!url) return null;
  return (
    <Notice
      icon={Link}
      message={getSiteName(url)}
      detail="Shared link"
      action={<Button label="Import as recipe" onPress={() => importRecipe(url)} />}
    />
  );
}
