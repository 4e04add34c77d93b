import { StyleSheet } from 'react-native';

import { Caption } from '@/components/common/Caption';
import { ExternalLink } from '@/components/common/ExternalLink';
import { Row } from '@/components/common/Stack';
import { SPACING } from '@/constants/layout';
import type { Food } from '@/core/foods/food';

const CREDIT_LINKS: { source: Food['source']; label: string; url: string }[] = [
  { source: 'usda', label: 'FoodData Central', url: 'https://fdc.nal.usda.gov' },
  { source: 'openFoodFacts', label: 'Open Food Facts', url: 'https://world.openfoodfacts.org' },
  {
    source: 'openFoodFacts',
    label: 'ODbL',
    url: 'https://opendatacommons.org/licenses/odbl/1-0/',
  },
];

/** Credits the sources of `foods`. Open Food Facts requires this wherever its data is listed. */
export function FoodCredits({ foods }: { foods: readonly Pick<Food, 'source'>[] }) {
  const links = CREDIT_LINKS.filter((link) => foods.some((food) => food.source === link.source));
  if (links.length === 0) return null;
  return (
    <Row isWrapping gap="none" style={styles.credits}>
      <Caption>Data:</Caption>
      {links.map(({ label, url }) => (
        <ExternalLink key={url} label={label} url={url} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  credits: { columnGap: SPACING.small, paddingLeft: SPACING.small },
});
