import { Button } from '@/components/common/Button';
import { Column } from '@/components/common/Stack';
import { RADIUS, SPACING } from '@/constants/layout';
import { createThemedStyles } from '@/stores/theme';

import { BlockFormField } from './BlockFormField';
import { BlockPreview } from './BlockPreview';
import type { BlockForm } from './useBlockForm';

/** Quick add in the action bar. What was understood floats above the field. */
export function QuickAddBar({ form }: { form: BlockForm }) {
  const styles = useStyles();
  return (
    <Column isFlexible>
      <BlockFormField form={form} />
      {form.text.trim() !== '' && (
        <Column style={styles.preview}>
          <BlockPreview form={form} action={<Button label="Save" onPress={form.saveBlock} />} />
        </Column>
      )}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  preview: {
    position: 'absolute',
    bottom: '100%',
    width: '100%',
    minWidth: 400,
    marginBottom: SPACING.small,
    padding: SPACING.small,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADIUS,
    backgroundColor: colors.surface,
    boxShadow: `0 4px 16px ${colors.scrim}`,
  },
}));
