const MAX_UNDO_COUNT = 100;

/** Keystrokes that follow each other within this time are undone together. */
const GROUP_INTERVAL_MS = 700;

/** Undo and redo for a text input whose platform offers none to the app. */
export function createEditHistory(initialText: string) {
  let revisions = [initialText];
  let index = 0;
  let lastKeystrokeAt = -Infinity;

  /** Without `keystrokeAt`, the change is an undo step of its own. */
  function recordText(text: string, keystrokeAt?: number): void {
    if (text === revisions[index]) return;
    const isGrouped =
      keystrokeAt !== undefined && keystrokeAt - lastKeystrokeAt < GROUP_INTERVAL_MS;
    const olderRevisions = revisions.slice(0, isGrouped ? index : index + 1);
    revisions = [...olderRevisions.slice(-MAX_UNDO_COUNT), text];
    index = revisions.length - 1;
    lastKeystrokeAt = keystrokeAt ?? -Infinity;
  }

  /** Returns the text `step` revisions away, or `null` at the end of the history. */
  function moveInHistory(step: -1 | 1): string | null {
    const text = revisions[index + step];
    if (text === undefined) return null;
    index += step;
    lastKeystrokeAt = -Infinity;
    return text;
  }

  return { recordText, undoEdit: () => moveInHistory(-1), redoEdit: () => moveInHistory(1) };
}
