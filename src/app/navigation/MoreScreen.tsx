import { useOpenSection } from '@/app/routing/useOpenSection';
import { AppMark } from '@/components/art/AppMark';
import { ListRow } from '@/components/common/ListRow';
import { ScrollScreen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { Spacer } from '@/components/common/Spacer';
import { Column } from '@/components/common/Stack';

import { SECTION_NAMES, SECTIONS, TAB_SECTION_NAMES } from './routes';

const LISTED_NAMES = SECTION_NAMES.filter((name) => !TAB_SECTION_NAMES.includes(name));

export function MoreScreen() {
  const openSection = useOpenSection();
  return (
    <ScrollScreen
      header={
        <ScreenHeader
          title="Daystrand"
          subtitle="No account, no ads, no tracking"
          trailing={<AppMark size={48} />}
        />
      }
    >
      <Spacer />
      <Column>
        {LISTED_NAMES.map((name) => (
          <ListRow
            key={name}
            label={SECTIONS[name].title}
            description={SECTIONS[name].description}
            icon={SECTIONS[name].icon}
            onPress={() => openSection({ screen: name })}
          />
        ))}
      </Column>
    </ScrollScreen>
  );
}
