import { Suspense } from 'react';

import type { EntryDraft } from '@/app/entries/useEntryDraft';
import { createLazyScreen } from '@/app/routing/lazyScreen';
import { LoadingIndicator } from '@/components/common/LoadingIndicator';
import type { Entry } from '@/core/entries/entry';

// The editor and the detail load at startup, and their meal parts only when a meal is opened.
const MealForm = createLazyScreen(() => import('./editor/MealForm'), 'MealForm');
const MealDetail = createLazyScreen(() => import('./detail/MealDetail'), 'MealDetail');

export function MealDraftFields({ draft }: { draft: EntryDraft }) {
  return (
    <Suspense fallback={<LoadingIndicator />}>
      <MealForm draft={draft} />
    </Suspense>
  );
}

export function MealDetailContent({ entry }: { entry: Entry }) {
  return (
    <Suspense fallback={<LoadingIndicator />}>
      <MealDetail entry={entry} />
    </Suspense>
  );
}
