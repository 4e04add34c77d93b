import Hash from 'lucide-react-native/icons/hash';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useDeferredValue, useState } from 'react';
import { StyleSheet } from 'react-native';

import { SectionBackButton } from '@/app/routing/SectionBackButton';
import { Button, IconButton } from '@/components/common/Button';
import { EmptyState } from '@/components/common/EmptyState';
import { Notice } from '@/components/common/Notice';
import { ProgressRing } from '@/components/common/ProgressRing';
import { QueryView } from '@/components/common/QueryView';
import { Screen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { Column, Row } from '@/components/common/Stack';
import { useWindowLayout } from '@/components/common/useWindowLayout';
import type { TagKind } from '@/core/database/schema/tags';
import { searchTags } from '@/core/tagTree/treeRows';
import { formatCount } from '@/core/text/formatCount';

import { UsageChart } from './chart/UsageChart';
import { NewTagDialog } from './dialogs/NewTagDialog';
import { TagActions } from './dialogs/TagActions';
import { useRewriteTag, useTagUsage } from './queries';
import { TAG_KIND_DETAILS } from './tagKinds';
import { TagSearchField } from './TagSearchField';
import { TagTree } from './TagTree';
import { KindSelect, ViewTabs, type TagView } from './ViewControls';

type TagFilter = { query: string; kind: TagKind | null };

export function TagsScreen() {
  const { hasListPane } = useWindowLayout();
  const usage = useTagUsage();
  const { rewriteTag, progress } = useRewriteTag();
  const [filter, setFilter] = useState<TagFilter>({ query: '', kind: null });
  const [chartPageIndex, setChartPageIndex] = useState(0);
  const [view, setView] = useState<TagView>('tree');
  const [selectedTagId, setSelectedTagId] = useState<string | null>(null);
  const [isCreating, setIsCreating] = useState(false);

  const tags = usage.data ?? [];
  const hasNoTags = usage.data?.length === 0;
  const hasChartPane = hasListPane && !hasNoTags;
  const selectedTag = tags.find((tag) => tag.id === selectedTagId);
  const { query, kind } = useDeferredValue(filter);
  const matches = searchTags(tags, query).filter((tag) => !kind || tag.kind === kind);

  function changeFilter(values: Partial<TagFilter>) {
    setFilter({ ...filter, ...values });
    setChartPageIndex(0);
  }

  const chart = (
    <UsageChart tags={matches} pageIndex={chartPageIndex} onChangePage={setChartPageIndex} />
  );

  function renderContent() {
    if (matches.length === 0) {
      return <NoTags isFiltered={!hasNoTags} onCreate={() => setIsCreating(true)} />;
    }
    if (view === 'chart' && !hasChartPane) return chart;
    // A new filter starts at the top, with every branch expanded.
    return <TagTree key={`${kind}/${query}`} tags={matches} onOpenMenu={setSelectedTagId} />;
  }

  const footer = (
    <Column>
      {progress !== null && (
        <Notice message="Updating your entries" action={<ProgressRing progress={progress} />} />
      )}
      <Row>
        <KindSelect value={filter.kind} onChange={(value) => changeFilter({ kind: value })} />
        {!hasChartPane && <ViewTabs value={view} onChange={setView} />}
      </Row>
    </Column>
  );

  return (
    <Row gap="large" isFlexible style={styles.panes}>
      <Column isFlexible style={hasChartPane && styles.treePane}>
        <Screen
          header={
            <ScreenHeader
              title="Tags"
              subtitle={usage.data ? formatCount(tags.length, 'tag') : ' '}
            />
          }
          footer={!hasNoTags && footer}
          actions={
            <>
              <SectionBackButton />
              <TagSearchField
                value={filter.query}
                onChangeText={(text) => changeFilter({ query: text })}
              />
              <IconButton
                icon={Plus}
                label="New tag"
                variant="primary"
                onPress={() => setIsCreating(true)}
              />
            </>
          }
        >
          <QueryView query={usage}>{renderContent}</QueryView>
        </Screen>
      </Column>
      {hasChartPane && usage.data && chart}
      {isCreating && (
        <NewTagDialog
          tags={tags}
          initialText={TAG_KIND_DETAILS[kind ?? 'topic'].prefix}
          onClose={() => setIsCreating(false)}
        />
      )}
      {selectedTag && (
        <TagActions
          tag={selectedTag}
          tags={tags}
          onRewrite={rewriteTag}
          onClose={() => setSelectedTagId(null)}
        />
      )}
    </Row>
  );
}

function NoTags({ isFiltered, onCreate }: { isFiltered: boolean; onCreate: () => void }) {
  return (
    <EmptyState
      icon={isFiltered ? Search : Hash}
      message={
        isFiltered
          ? 'No tag matches. Try another name or kind.'
          : 'No tags yet — write #topic, @person or !event in any entry.'
      }
    >
      <Button label="Create a tag" onPress={onCreate} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ panes: { alignItems: 'stretch' }, treePane: { maxWidth: 400 } });
