import { useEffect, useState } from 'react';

import { useServices } from '@/app/data/services';
import { AddEntryMenu } from '@/app/entries/AddEntryMenu';
import { useOpenSection } from '@/app/routing/useOpenSection';
import { useShortcut } from '@/components/common/useShortcut';
import { ShortcutsDialog } from '@/components/ui/ShortcutsDialog';
import { findShortcut } from '@/core/shortcuts/shortcuts';
import { runShortcut } from '@/stores/shortcutHandlers';
import { useViewerStore } from '@/stores/viewer';

/** Listens to the keyboard, and handles the shortcuts that work on every screen. */
export function GlobalShortcuts() {
  const { hardwareKeyboard } = useServices();
  const openSection = useOpenSection();
  const [openDialog, setOpenDialog] = useState<'newEntry' | 'shortcuts' | null>(null);
  const closeDialog = () => setOpenDialog(null);

  useEffect(
    () =>
      hardwareKeyboard.subscribe((binding) => {
        const name = findShortcut(binding);
        return name !== undefined && !useViewerStore.getState().isLocked && runShortcut(name);
      }),
    [hardwareKeyboard],
  );

  useShortcut('newEntry', () => setOpenDialog('newEntry'));
  useShortcut('listShortcuts', () => setOpenDialog('shortcuts'));
  useShortcut('search', () => openSection({ screen: 'Search' }));
  useShortcut('openFeed', () => openSection({ screen: 'Feed' }));
  useShortcut('openPlanner', () => openSection({ screen: 'Planner' }));
  useShortcut('openMeals', () => openSection({ screen: 'Meals' }));
  useShortcut('openTrack', () => openSection({ screen: 'Track' }));
  useShortcut('openSettings', () => openSection({ screen: 'Settings' }));

  if (openDialog === 'newEntry') return <AddEntryMenu onClose={closeDialog} />;
  return openDialog === 'shortcuts' && <ShortcutsDialog onClose={closeDialog} />;
}
