import Paperclip from 'lucide-react-native/icons/paperclip';
import Share from 'lucide-react-native/icons/share';

import { useRowText } from '@/app/tables/entry/queries';
import type { MenuItem } from '@/components/common/MenuDialog';
import { getEntryName } from '@/constants/entryKinds';
import { sortAttachments } from '@/core/attachments/attachments';
import { getAttachmentKind } from '@/core/attachments/mediaTypes';
import type { AttachmentRow } from '@/core/database/schema/attachments';
import { formatEntryText } from '@/core/sharing/entryText';
import { formatCount } from '@/core/text/formatCount';
import { useLocale } from '@/stores/locale';

import { useEntryDocument, useShare } from './queries';

/** The items of an entry's menu that share it. */
export function useShareMenuItems(entryId: string): MenuItem[] {
  const locale = useLocale();
  const share = useShare();
  const { data: document } = useEntryDocument(entryId);
  const { data: rowText } = useRowText(entryId);
  if (!document || rowText === undefined) return [];

  const shareEntry = (sharedAttachments: readonly AttachmentRow[]) =>
    share.mutate({
      title: getEntryName({ ...document.entry, access: 'open' }),
      text: formatEntryText(document, locale, rowText),
      attachments: sharedAttachments,
    });

  const attachments = sortAttachments(document.attachments);
  const hasPhotos = attachments.some((attachment) => getAttachmentKind(attachment) === 'photo');

  const textItem: MenuItem = {
    label: 'Share as text',
    icon: Share,
    onPress: () => shareEntry([]),
  };
  const filesItem: MenuItem = {
    label: `Share with ${formatCount(attachments.length, 'file')}`,
    description: hasPhotos ? 'Photos are sent without their location' : undefined,
    icon: Paperclip,
    onPress: () => shareEntry(attachments),
  };
  return attachments.length > 0 ? [textItem, filesItem] : [textItem];
}
