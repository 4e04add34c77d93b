import Hash from 'lucide-react-native/icons/hash';
import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import Tags from 'lucide-react-native/icons/tags';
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
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { Select, type Option } from '@/components/common/Select';
import { Column, Row } from '@/components/common/Stack';
import { useWindowLayout } from '@/components/common/useWindowLayout';
import type { TagKind } from '@/core/database/schema/tags';
import { searchTags, TAG_KINDS } from '@/core/tagTree/treeRows';
import { formatCount } from '@/core/text/formatCount';

import { UsageChart } from './chart/UsageChart';
import { NewTagDialog } from './dialogs/NewTagDialog';
import { TagActions } from './dialogs/TagActions';
import { useRewriteTag, useTagUsage } from './queries';
import { TAG_KIND_DETAILS } from './tagKinds';
import { TagSearchField } from './TagSearchField';
import { TagTree } from './TagTree';

type TagView = 'tree' | 'chart';

const VIEW_OPTIONS: Option<TagView>[] = [
  { value: 'tree', label: 'Tree' },
  { value: 'chart', label: 'Chart' },
];

const KIND_OPTIONS: Option<TagKind | null>[] = [
  { value: null, label: 'All kinds', icon: Tags },
  ...TAG_KINDS.map((kind) => ({ value: kind, ...TAG_KIND_DETAILS[kind] })),
];

export function TagsScreen() {
  const { hasListPane } = useWindowLayout();
  const usage = useTagUsage();
  const { rewriteTag, progress } = useRewriteTag();
  const [query, setQuery] = useState('');
  const [kind, setKind] = useState<TagKind | null>(null);
  const [view, setView] = useState<TagView>('tree');
  const [selectedTagId, setSelectedTagId] = useState<string | null>(null);
  const [isCreating, setIsCreating] = useState(false);

  const tags = usage.data ?? [];
  const hasNoTags = usage.data?.length === 0;
  const hasChartPane = hasListPane && !hasNoTags;
  const selectedTag = tags.find((tag) => tag.id === selectedTagId);
  const deferredQuery = useDeferredValue(query);
  const matches = searchTags(tags, deferredQuery).filter((tag) => !kind || tag.kind === kind);
  // A new filter starts at the first row or page.
  const filterKey = `${kind}/${deferredQuery}`;
  const chart = <UsageChart key={filterKey} tags={matches} />;

  function renderContent() {
    if (matches.length === 0) {
      return <NoTags isFiltered={tags.length > 0} onCreate={() => setIsCreating(true)} />;
    }
    if (view === 'chart' && !hasChartPane) return chart;
    return <TagTree key={filterKey} tags={matches} onOpenMenu={setSelectedTagId} />;
  }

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
          footer={
            !hasNoTags && (
              <Column>
                {progress !== null && (
                  <Notice
                    message="Updating your entries"
                    action={<ProgressRing progress={progress} />}
                  />
                )}
                <Row>
                  <Select label="Kind" options={KIND_OPTIONS} value={kind} onChange={setKind} />
                  {!hasChartPane && (
                    <SegmentedControl
                      role="tab"
                      label="View"
                      options={VIEW_OPTIONS}
                      value={view}
                      onChange={setView}
                    />
                  )}
                </Row>
              </Column>
            )
          }
          actions={
            <>
              <SectionBackButton />
              <TagSearchField value={query} onChangeText={setQuery} />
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
      {hasChartPane && chart}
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
