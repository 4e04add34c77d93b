import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import FileUp from 'lucide-react-native/icons/file-up';
import Link from 'lucide-react-native/icons/link';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { useServices } from '@/app/data/services';
import { Button } from '@/components/common/Button';
import { Caption } from '@/components/common/Caption';
import { ListRow } from '@/components/common/ListRow';
import { Notice } from '@/components/common/Notice';
import { ScrollScreen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { Section } from '@/components/common/Section';
import { Spacer } from '@/components/common/Spacer';
import { TextField } from '@/components/common/TextField';
import { BackButton } from '@/components/ui/BackButton';
import { describeError, getFieldError } from '@/core/errors/userError';
import { NO_RECIPE_MESSAGE } from '@/core/recipes/import/importRecipe';
import { showErrorToast } from '@/stores/toast';

import { useImportRecipe } from './useImportRecipe';
import { useImportLinkStore } from '../useRecipeNavigation';

const PAGE_FILES = { mimeTypes: ['text/html'], extensions: ['html', 'htm'], allowsMultiple: false };

export function RecipeImportScreen() {
  const { fileDialogs, pageFetcher } = useServices();
  const link = useImportLinkStore((state) => state.link);
  const { startImport, isPending, error } = useImportRecipe(link);
  const linkError = getFieldError(error, 'link');
  const failure = error && !linkError ? describeError(error) : null;
  const importLink = () => startImport({ type: 'link', link });

  async function importSavedPage() {
    const [file] = await fileDialogs.pickFiles(PAGE_FILES);
    if (file) startImport({ type: 'file', file });
  }

  return (
    <ScrollScreen
      header={<ScreenHeader title="Import a recipe" subtitle="Ingredients, steps and nutrition" />}
      footer={
        failure && (
          <Notice
            tone="red"
            icon={TriangleAlert}
            message={failure}
            action={
              failure === NO_RECIPE_MESSAGE && (
                <Button label="Enter manually" onPress={() => startImport(null)} />
              )
            }
          />
        )
      }
      actions={
        <>
          <BackButton />
          <Spacer />
          <Button
            label={isPending ? 'Importing…' : 'Import'}
            variant="primary"
            isDisabled={isPending}
            onPress={importLink}
          />
        </>
      }
    >
      <Section title="From a link" description="The page is fetched straight from its site.">
        <TextField
          label="Recipe link"
          placeholder="Paste the address of a recipe"
          icon={Link}
          inputMode="url"
          returnKeyType="go"
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus={link === ''}
          readOnly={isPending}
          value={link}
          error={linkError}
          onChangeText={(text) => useImportLinkStore.setState({ link: text })}
          onSubmitEditing={importLink}
        />
      </Section>
      <Section
        title="From the page itself"
        description={
          pageFetcher.canFetchAnySite
            ? 'For a site that refuses the link or needs you to sign in.'
            : 'A browser does not let one site read another, so most links cannot be fetched here. Open the recipe in another tab and bring its page over.'
        }
      >
        <ListRow
          label="Choose a saved page"
          description="An HTML file saved from your browser"
          icon={FileUp}
          isDisabled={isPending}
          onPress={() => void importSavedPage().catch(showErrorToast)}
        />
        <TextField
          label="Page source"
          placeholder="Or paste the page source"
          icon={ClipboardPaste}
          multiline
          numberOfLines={1}
          // The source is read at once and never displayed, since it can be megabytes long.
          value=""
          onChangeText={(html) => startImport({ type: 'html', html })}
        />
        <Caption>Use View Page Source, then select all and copy.</Caption>
      </Section>
    </ScrollScreen>
  );
}
