import { useOpenTag } from '@/app/tags/useOpenTag';
import { Column } from '@/components/common/Stack';
import { MarkdownBlocks, type MarkdownActions } from '@/components/ui/markdown/MarkdownBlocks';
import { parseBlocks } from '@/core/markdown/blocks';
import { getTagId } from '@/core/tags/tagLabel';

import { useOpenLink } from './useOpenLink';

type MarkdownProps = Pick<MarkdownActions, 'onChangeTask'> & { source: string };

/** Rendered Markdown, whose links, tags and tasks respond to a press. */
export function Markdown({ source, onChangeTask }: MarkdownProps) {
  const openTag = useOpenTag();
  const actions: MarkdownActions = {
    onChangeTask,
    onOpenLink: useOpenLink(),
    onOpenTag: (label) => openTag(getTagId(label)),
  };
  return (
    <Column gap="large">
      <MarkdownBlocks blocks={parseBlocks(source)} actions={actions} />
    </Column>
  );
}
