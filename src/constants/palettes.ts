export type ColorScheme = 'light' | 'dark';

export type Tone = 'green' | 'amber' | 'red';

/** `text` is for words, `mark` for edges, rings and icons, and `fill` for backgrounds. */
export type ToneColors = { text: string; mark: string; fill: string };

type InkColors = {
  backgroundStart: string;
  backgroundEnd: string;
  text: string;
  secondaryText: string;
  link: string;
  outline: string;
  hairline: string;
  panel: string;
  field: string;
  hover: string;
  /** Opaque, for anything that floats above other content. */
  surface: string;
  primary: string;
  onPrimary: string;
};

export type Colors = InkColors & Record<Tone, ToneColors> & { scrim: string };

const SHARED_COLORS: Record<ColorScheme, Omit<Colors, keyof InkColors>> = {
  light: {
    green: { text: '#005239', mark: '#007A55', fill: '#BDEBD6' },
    amber: { text: '#6E3A00', mark: '#A85A00', fill: '#FFE0A3' },
    red: { text: '#960014', mark: '#CC0A22', fill: '#FFCCD3' },
    scrim: '#05040F66',
  },
  dark: {
    green: { text: '#58F0A0', mark: '#58F0A0', fill: '#0C2E27' },
    amber: { text: '#FFC14D', mark: '#FFC14D', fill: '#33260F' },
    red: { text: '#FF7A90', mark: '#FF4D6A', fill: '#380F22' },
    scrim: '#000000B3',
  },
};

type BaseColors = Pick<
  InkColors,
  'backgroundStart' | 'backgroundEnd' | 'text' | 'secondaryText' | 'link' | 'surface'
>;

function createLightColors(base: BaseColors): Colors {
  return {
    ...SHARED_COLORS.light,
    ...base,
    outline: base.text,
    hairline: `${base.text}29`,
    panel: '#FFFFFF47',
    field: `${base.text}1A`,
    hover: '#FFFFFF2E',
    primary: base.text,
    onPrimary: base.surface,
  };
}

function createDarkColors(base: BaseColors & Pick<InkColors, 'outline' | 'primary'>): Colors {
  return {
    ...SHARED_COLORS.dark,
    ...base,
    hairline: `${base.outline}3D`,
    panel: `${base.outline}1A`,
    field: `${base.outline}2E`,
    hover: `${base.outline}14`,
    onPrimary: '#FFFFFF',
  };
}

export const PALETTE_NAMES = ['iris', 'fern', 'parchment', 'slate'] as const;

export type PaletteName = (typeof PALETTE_NAMES)[number];

export const PALETTES: Record<PaletteName, { label: string } & Record<ColorScheme, Colors>> = {
  iris: {
    label: 'Iris',
    light: createLightColors({
      backgroundStart: '#E4DFFF',
      backgroundEnd: '#CFC7FF',
      text: '#14085C',
      secondaryText: '#453B87',
      link: '#361BCF',
      surface: '#F1EEFF',
    }),
    dark: createDarkColors({
      backgroundStart: '#05040F',
      backgroundEnd: '#0E0930',
      text: '#D6CFFF',
      secondaryText: '#A095E6',
      link: '#A394FF',
      surface: '#110C34',
      outline: '#7560FF',
      primary: '#5B41FF',
    }),
  },
  fern: {
    label: 'Fern',
    light: createLightColors({
      backgroundStart: '#E3F1E0',
      backgroundEnd: '#C5E0C6',
      text: '#0B3320',
      secondaryText: '#31543F',
      link: '#05553A',
      surface: '#F0F8EE',
    }),
    dark: createDarkColors({
      backgroundStart: '#030A06',
      backgroundEnd: '#05180F',
      text: '#CDEBD6',
      secondaryText: '#8FBDA0',
      link: '#74D9A4',
      surface: '#061A11',
      outline: '#2E8F5D',
      primary: '#17784A',
    }),
  },
  parchment: {
    label: 'Parchment',
    light: createLightColors({
      backgroundStart: '#F7EFDF',
      backgroundEnd: '#EAD9BC',
      text: '#3A2410',
      secondaryText: '#5F472D',
      link: '#7D3408',
      surface: '#FCF7EC',
    }),
    dark: createDarkColors({
      backgroundStart: '#0D0905',
      backgroundEnd: '#1A1108',
      text: '#F0E1C8',
      secondaryText: '#C2AB89',
      link: '#EDB577',
      surface: '#1C1309',
      outline: '#9A7040',
      primary: '#8F5A1E',
    }),
  },
  slate: {
    label: 'Slate',
    light: createLightColors({
      backgroundStart: '#EDEFF2',
      backgroundEnd: '#D5D9E0',
      text: '#171B22',
      secondaryText: '#434A57',
      link: '#1B4796',
      surface: '#F7F8FA',
    }),
    dark: createDarkColors({
      backgroundStart: '#08090B',
      backgroundEnd: '#111318',
      text: '#E2E5EB',
      secondaryText: '#A6ADBA',
      link: '#98BBF7',
      surface: '#13151B',
      outline: '#6F7A8E',
      primary: '#535E73',
    }),
  },
};
