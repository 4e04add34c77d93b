import { useMutation } from '@tanstack/react-query';

import type { Database } from '@/core/database/database';
import { revertChanges } from '@/core/database/revertChanges';
import type { RowChange } from '@/core/database/rowChange';
import type { Writer } from '@/core/database/transaction';
import { UserError } from '@/core/errors/userError';
import { showErrorToast, showToast } from '@/stores/toast';
import { useViewerStore } from '@/stores/viewer';

import { useServices } from './services';

type WriteOptions<Input, Result> = {
  /** Offers Undo after the write, in a toast with this message. */
  getUndoMessage?: (input: Input, result: Result) => string;
  /** The fields whose errors the screen shows itself. Any other failure is shown in a toast. */
  inlineErrorFields?: readonly string[];
};

/** A mutation that runs `write` in one transaction. */
export function useWrite<Input = void, Result = void>(
  write: (writer: Writer, input: Input) => Promise<Result>,
  { getUndoMessage, inlineErrorFields = [] }: WriteOptions<Input, Result> = {},
) {
  const { database } = useServices();
  return useMutation({
    async mutationFn(input: Input) {
      const { result, changes } = await database.write(
        // The copy leaves out the rows that commit hooks derive: Undo runs those hooks again.
        async (writer) => ({ result: await write(writer, input), changes: [...writer.changes] }),
        { viewer: useViewerStore.getState() },
      );
      if (getUndoMessage && changes.length > 0) {
        offerUndo(database, getUndoMessage(input, result), changes);
      }
      return result;
    },
    onError: (error) => reportWriteError(error, inlineErrorFields),
  });
}

export function reportWriteError(error: unknown, inlineErrorFields: readonly string[]): void {
  const isInline = error instanceof UserError && inlineErrorFields.includes(error.field ?? '');
  if (!isInline) showErrorToast(error);
}

function offerUndo(database: Database, message: string, changes: readonly RowChange[]): void {
  function undoChanges() {
    database.write((writer) => revertChanges(writer, changes)).catch(showErrorToast);
  }
  showToast({ message, action: { label: 'Undo', onPress: undoChanges } });
}
