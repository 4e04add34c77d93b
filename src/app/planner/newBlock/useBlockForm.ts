import { useState } from 'react';

import { useEntryNavigation, type NewEntryParams } from '@/app/entries/useEntryNavigation';
import { areRangesEqual } from '@/core/planner/overlaps';
import type { QuickAddResult } from '@/core/planner/quickAdd/parseQuickAdd';
import type { TimeRange } from '@/core/time/clock';

import { useCreateBlock } from '../queries';

type BlockFormOptions = {
  field: { label: string; placeholder: string };
  parseText: (text: string) => QuickAddResult;
  /** What the editor opens with if nothing has been typed. */
  editorParams?: NewEntryParams;
  onDone: () => void;
};

export type BlockForm = ReturnType<typeof useBlockForm>;

/** One line of text that becomes a new block. */
export function useBlockForm({ field, parseText, editorParams, onDone }: BlockFormOptions) {
  const { createEntry, editEntry } = useEntryNavigation();
  const createBlock = useCreateBlock();
  const [text, setText] = useState('');
  const [move, setMove] = useState<{ from: TimeRange; to: TimeRange }>();

  const { block: parsedBlock, error } = parseText(text);
  // A move to a free slot holds while the title is edited, but not once another time is typed.
  const isMoved = move && parsedBlock && areRangesEqual(move.from, parsedBlock.range);
  const block = isMoved ? { ...parsedBlock, range: move.to } : parsedBlock;

  function resetForm() {
    setText('');
    setMove(undefined);
    onDone();
  }

  function saveBlock(onSaved?: (entryId: string) => void) {
    if (!block || createBlock.isPending) return;
    createBlock.mutate(block, {
      onSuccess(entryId) {
        resetForm();
        onSaved?.(entryId);
      },
    });
  }

  /** Typed text is saved first, because an address may not carry it to the editor. */
  function openEditor() {
    if (block && text.trim()) return saveBlock(editEntry);
    onDone();
    createEntry('block', block ? toEditorParams(block.range) : editorParams);
  }

  return {
    field,
    text,
    setText,
    block,
    hint: error,
    moveBlock: (range: TimeRange) => parsedBlock && setMove({ from: parsedBlock.range, to: range }),
    saveBlock: () => saveBlock(),
    openEditor,
    resetForm,
  };
}

function toEditorParams({ startAt, endAt }: TimeRange): NewEntryParams {
  return { startAt: String(startAt), endAt: String(endAt) };
}
