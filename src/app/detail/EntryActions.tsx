import { useNavigation } from '@react-navigation/native';
import AppWindow from 'lucide-react-native/icons/app-window';
import CopyPlus from 'lucide-react-native/icons/copy-plus';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Link from 'lucide-react-native/icons/link';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { useShareMenuItems } from '@/app/attachments/useShareMenuItems';
import { useServices } from '@/app/data/services';
import { useCopyText } from '@/app/data/useCopyText';
import { useDeleteEntries } from '@/app/entries/queries';
import { useEntryNavigation } from '@/app/entries/useEntryNavigation';
import { IconButton } from '@/components/common/Button';
import { ConfirmDialog } from '@/components/common/ConfirmDialog';
import { MenuDialog, type MenuItem } from '@/components/common/MenuDialog';
import type { Entry } from '@/core/entries/entry';
import { getEntryLink } from '@/core/entries/entryLink';

export function EditEntryButton({ entry }: { entry: Entry }) {
  const { editEntry } = useEntryNavigation();
  return (
    <IconButton icon={Pencil} label="Edit" variant="primary" onPress={() => editEntry(entry.id)} />
  );
}

export function EntryMenuButton({ entry }: { entry: Entry }) {
  const navigation = useNavigation();
  const { device, generateId } = useServices();
  const { editEntry } = useEntryNavigation();
  const shareItems = useShareMenuItems(entry.id);
  const copyText = useCopyText();
  const deleteEntries = useDeleteEntries();
  const [openDialog, setOpenDialog] = useState<'menu' | 'delete' | null>(null);
  const closeDialog = () => setOpenDialog(null);

  const { linkPrefix, openWindow } = device;
  const link = getEntryLink(entry.id, linkPrefix);

  const items: MenuItem[] = [
    { label: 'Edit entry', icon: Pencil, onPress: () => editEntry(entry.id) },
    {
      label: 'Save as template',
      icon: CopyPlus,
      onPress: () =>
        navigation.navigate('TemplateEditor', {
          templateId: generateId(),
          sourceEntryId: entry.id,
        }),
    },
    ...shareItems,
    { label: 'Copy link', icon: Link, onPress: () => copyText(link, 'Link copied') },
    ...(openWindow
      ? [{ label: 'Open in a new window', icon: AppWindow, onPress: () => openWindow(link) }]
      : []),
    { label: 'Delete', icon: Trash, isDestructive: true, onPress: () => setOpenDialog('delete') },
  ];

  return (
    <>
      <IconButton icon={Ellipsis} label="More actions" onPress={() => setOpenDialog('menu')} />
      {openDialog === 'menu' && <MenuDialog title="Entry" items={items} onClose={closeDialog} />}
      {openDialog === 'delete' && (
        <ConfirmDialog
          title="Delete this entry?"
          message="Everything that belongs to it is deleted too. This cannot be undone."
          confirmLabel="Delete"
          onConfirm={() =>
            deleteEntries.mutate([entry.id], { onSuccess: () => navigation.goBack() })
          }
          onClose={closeDialog}
        />
      )}
    </>
  );
}
