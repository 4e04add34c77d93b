import Search from 'lucide-react-native/icons/search';

import { useOpenSection } from '@/app/routing/useOpenSection';
import { FieldButton } from '@/components/common/FieldButton';
import { useColors } from '@/stores/theme';

export function SearchButton() {
  const colors = useColors();
  const openSection = useOpenSection();
  return (
    <FieldButton
      label="Search everything"
      icon={Search}
      onPress={() => openSection({ screen: 'Search' })}
      style={{ backgroundColor: colors.field }}
    />
  );
}
