import Clock from 'lucide-react-native/icons/clock';
import Info from 'lucide-react-native/icons/info';
import type { ReactNode } from 'react';

import { Notice } from '@/components/common/Notice';
import { ENTRY_KINDS } from '@/constants/entryKinds';
import { useLocale } from '@/stores/locale';

import type { BlockForm } from './useBlockForm';
import { formatSchedule } from '../itemLabels';
import { OverlapNotice } from '../OverlapNotice';

/** The block that `form` would save and what it would overlap, or what the text still lacks. */
export function BlockPreview({ form, action }: { form: BlockForm; action?: ReactNode }) {
  const locale = useLocale();
  const { block, hint = '' } = form;
  if (!block) return <Notice icon={Info} message={hint} />;
  return (
    <>
      <Notice
        icon={Clock}
        message={block.title || ENTRY_KINDS.block.label}
        detail={formatSchedule(block.range, locale)}
        action={action}
      />
      <OverlapNotice range={block.range} onMove={form.moveBlock} />
    </>
  );
}
