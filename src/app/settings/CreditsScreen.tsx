import { Caption } from '@/components/common/Caption';
import { ExternalLink } from '@/components/common/ExternalLink';
import { Panel } from '@/components/common/Panel';
import { ScrollScreen } from '@/components/common/Screen';
import { ScreenHeader } from '@/components/common/ScreenHeader';
import { Section } from '@/components/common/Section';
import { Row } from '@/components/common/Stack';
import { BackButton } from '@/components/ui/BackButton';

import { CREDITS } from './credits';

export function CreditsScreen() {
  return (
    <ScrollScreen
      header={
        <ScreenHeader title="Licences and credits" subtitle="The work that Daystrand builds on" />
      }
      actions={<BackButton />}
    >
      {CREDITS.map(({ title, text, links }) => (
        <Panel key={title}>
          <Section title={title}>
            <Caption>{text}</Caption>
            <Row isWrapping>
              {links.map((link) => (
                <ExternalLink key={link.url} {...link} />
              ))}
            </Row>
          </Section>
        </Panel>
      ))}
    </ScrollScreen>
  );
}
