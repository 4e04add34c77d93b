import Search from 'lucide-react-native/icons/search';

import { useOpenSection } from '@/app/routing/useOpenSection';
import { FieldButton } from '@/components/common/FieldButton';
import { useWindowLayout } from '@/components/common/useWindowLayout';
import { useColors } from '@/stores/theme';

export function SearchButton() {
  const colors = useColors();
  const openSection = useOpenSection();
  const { isNarrow, hasListPane } = useWindowLayout();
  return (
    <FieldButton
      label="Search everything"
      placeholder={isNarrow || hasListPane ? 'Search' : undefined}
      icon={Search}
      onPress={() => openSection({ screen: 'Search' })}
      style={{ backgroundColor: colors.field }}
    />
  );
}
