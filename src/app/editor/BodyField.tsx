import { StyleSheet, View } from 'react-native';

import type { EntryDraft } from '@/app/entries/useEntryDraft';
import { createLazyScreen } from '@/app/routing/lazyScreen';
import { MarkdownInput } from '@/app/writing/MarkdownInput';
import { Panel } from '@/components/common/Panel';
import { getSession, splitBody, updateBodyParts } from '@/core/guided/guidedSession';

import type { BodyEditors } from './useBodyEditors';

const GuidedSection = createLazyScreen(() => import('@/app/guided/GuidedSection'), 'GuidedSection');

type BodyFieldProps = {
  draft: EntryDraft;
  editors: BodyEditors;
  autoFocus: boolean;
  onSave: () => void;
};

/** The entry's text, which grows with its content. A guided session continues inside it. */
export function BodyField({ draft, editors, autoFocus, onSave }: BodyFieldProps) {
  const { document, updateDocument } = draft;
  const session = getSession(document);

  return (
    <Panel gap="none" style={styles.panel}>
      <View style={!session && styles.onlyInput}>
        <MarkdownInput
          editor={editors.bodyEditor}
          label="Body"
          placeholder="Write something"
          autoFocus={autoFocus}
          value={splitBody(document).precedingText}
          onChange={(precedingText) =>
            updateDocument((current) => updateBodyParts(current, { precedingText }))
          }
        />
      </View>
      {session && (
        <GuidedSection
          draft={draft}
          session={session}
          answerEditor={editors.answerEditor}
          onSave={onSave}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  // The inputs have the padding, so that a press anywhere on the panel places the caret.
  panel: { flexGrow: 1, minHeight: 120, padding: 0 },
  onlyInput: { flexGrow: 1 },
});
