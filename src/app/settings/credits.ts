import { WORDNET_LICENSE } from './wordNetLicense';

type Credit = { title: string; text: string; links: { label: string; url: string }[] };

const OPEN_FONT_LICENSE = {
  label: 'SIL Open Font License 1.1',
  url: 'https://openfontlicense.org',
};

export const CREDITS: Credit[] = [
  {
    title: 'Oxanium',
    text: 'The interface’s typeface. Copyright 2019 The Oxanium Project Authors.',
    links: [OPEN_FONT_LICENSE],
  },
  {
    title: 'Exo 2',
    text: 'The typeface of your writing. Copyright 2013 The Exo 2 Project Authors.',
    links: [OPEN_FONT_LICENSE],
  },
  {
    title: 'Lucide',
    text: 'The icons, by the Lucide contributors.',
    links: [{ label: 'ISC License', url: 'https://lucide.dev/license' }],
  },
  {
    title: 'FoodData Central',
    text: 'Food data from the U.S. Department of Agriculture, Agricultural Research Service. It is in the public domain.',
    links: [{ label: 'FoodData Central', url: 'https://fdc.nal.usda.gov' }],
  },
  {
    title: 'Open Food Facts',
    text: 'Product data from the Open Food Facts contributors.',
    links: [
      { label: 'Open Food Facts', url: 'https://world.openfoodfacts.org' },
      { label: 'Open Database License', url: 'https://opendatacommons.org/licenses/odbl/1-0/' },
    ],
  },
  {
    title: 'ical.js',
    text: 'Reads calendar files. It is used unchanged, under the Mozilla Public License 2.0.',
    links: [{ label: 'Source code', url: 'https://github.com/kewisch/ical.js' }],
  },
  {
    title: 'WordNet',
    text: `Search by meaning uses a word table trained on Princeton University’s WordNet.\n\n${WORDNET_LICENSE}`,
    links: [{ label: 'WordNet', url: 'https://wordnet.princeton.edu' }],
  },
];
