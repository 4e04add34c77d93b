import { useState } from 'react';

import { useEntryNavigation, type NewEntryParams } from '@/app/entries/useEntryNavigation';
import type { NewBlock } from '@/core/planner/blocks';
import { areRangesEqual } from '@/core/planner/overlaps';
import type { QuickAddResult } from '@/core/planner/quickAdd/parseQuickAdd';
import type { TimeRange } from '@/core/time/clock';

import { useCreateBlock } from '../queries';

export type BlockFormOptions = {
  field: { label: string; placeholder: string };
  parseText: (text: string) => QuickAddResult;
  /** The time with which the editor opens if the text names none. */
  defaultRange: TimeRange;
  onAdd?: (range: TimeRange) => void;
  onDone: () => void;
};

export type BlockForm = ReturnType<typeof useBlockForm>;

/** One line of text that becomes a new block. */
export function useBlockForm({ field, parseText, defaultRange, onAdd, onDone }: BlockFormOptions) {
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

  function saveBlock(newBlock: NewBlock | undefined, onSaved?: (entryId: string) => void) {
    if (!newBlock || createBlock.isPending) return;
    createBlock.mutate(newBlock, {
      onSuccess(entryId) {
        resetForm();
        onAdd?.(newBlock.range);
        onSaved?.(entryId);
      },
    });
  }

  /** Typed text is saved first, because an address may not carry it to the editor. */
  function openEditor() {
    const newBlock = block ?? { title: text.trim(), range: defaultRange };
    if (text.trim()) return saveBlock(newBlock, editEntry);
    onDone();
    createEntry('block', toEditorParams(newBlock.range));
  }

  return {
    field,
    text,
    setText,
    block,
    hint: error,
    moveBlock: (range: TimeRange) => parsedBlock && setMove({ from: parsedBlock.range, to: range }),
    saveBlock: () => saveBlock(block),
    openEditor,
    resetForm,
  };
}

function toEditorParams({ startAt, endAt }: TimeRange): NewEntryParams {
  return { startAt: String(startAt), endAt: String(endAt) };
}
