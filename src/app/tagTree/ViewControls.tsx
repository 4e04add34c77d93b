import Tags from 'lucide-react-native/icons/tags';

import { SegmentedControl } from '@/components/common/SegmentedControl';
import { Select, type Option } from '@/components/common/Select';
import type { TagKind } from '@/core/database/schema/tags';
import { TAG_KINDS } from '@/core/tagTree/treeRows';

import { TAG_KIND_DETAILS } from './tagKinds';

export type TagView = 'tree' | 'chart';

type ControlProps<Value> = { value: Value; onChange: (value: Value) => void };

const VIEW_OPTIONS: Option<TagView>[] = [
  { value: 'tree', label: 'Tree' },
  { value: 'chart', label: 'Chart' },
];

const KIND_OPTIONS: Option<TagKind | null>[] = [
  { value: null, label: 'All kinds', icon: Tags },
  ...TAG_KINDS.map((kind) => ({ value: kind, ...TAG_KIND_DETAILS[kind] })),
];

export function KindSelect(props: ControlProps<TagKind | null>) {
  return <Select {...props} label="Kind" options={KIND_OPTIONS} />;
}

export function ViewTabs(props: ControlProps<TagView>) {
  return <SegmentedControl {...props} role="tab" label="View" options={VIEW_OPTIONS} />;
}
