import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import Images from 'lucide-react-native/icons/images';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Video from 'lucide-react-native/icons/video';
import { useState } from 'react';

import { useServices } from '@/app/data/services';
import type { EntryDraft } from '@/app/entries/useEntryDraft';
import { IconButton } from '@/components/common/Button';
import { MenuDialog } from '@/components/common/MenuDialog';
import type { MediaKind } from '@/core/attachments/mediaTypes';

import { useAttachFiles } from './useAttachFiles';

const MEDIA_BUTTONS: Record<MediaKind, { icon: LucideIcon; label: string; captureLabel: string }> =
  {
    photo: { icon: ImageIcon, label: 'Attach photos', captureLabel: 'Take a photo' },
    video: { icon: Video, label: 'Attach videos', captureLabel: 'Record a video' },
  };

/** The photo, video and file buttons of the editor's format bar. */
export function AttachmentButtons({ draft }: { draft: EntryDraft }) {
  const { fileDialogs } = useServices();
  const attachFiles = useAttachFiles(draft);
  return (
    <>
      <MediaButton kind="photo" onPick={attachFiles} />
      <MediaButton kind="video" onPick={attachFiles} />
      <IconButton
        icon={Paperclip}
        label="Attach files"
        variant="plain"
        onPress={() => attachFiles(fileDialogs.pickFiles({ allowsMultiple: true }))}
      />
    </>
  );
}

type MediaButtonProps = { kind: MediaKind; onPick: ReturnType<typeof useAttachFiles> };

function MediaButton({ kind, onPick }: MediaButtonProps) {
  const { pickMedia, captureMedia } = useServices().mediaPicker;
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { icon, label, captureLabel } = MEDIA_BUTTONS[kind];
  const openLibrary = () => onPick(pickMedia(kind));

  return (
    <>
      <IconButton
        icon={icon}
        label={label}
        variant="plain"
        onPress={captureMedia ? () => setIsMenuOpen(true) : openLibrary}
      />
      {captureMedia && isMenuOpen && (
        <MenuDialog
          title={label}
          items={[
            { label: 'Choose from library', icon: Images, onPress: openLibrary },
            { label: captureLabel, icon: Camera, onPress: () => onPick(captureMedia(kind)) },
          ]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
