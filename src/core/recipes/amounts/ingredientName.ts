import { normalizeFoodText } from '@/core/foods/searchText';

/** Words about size or preparation, which do not change what is bought or its nutrition. */
const DESCRIPTORS =
  `beaten big chopped coarsely cold crumbled cubed diced drained finely fresh freshly
  grated halved large lightly medium melted minced optional packed peeled quartered rinsed ripe
  roughly shredded sifted sliced small softened thinly warm`.split(/\s+/);

const MINCED_MEAT = 'minced (?:lean )?(?:beef|chicken|lamb|meat|pork|turkey|veal)';

/** A remark that makes it a different food: "chickpeas, dried", but not "(or 1 tsp dried)". */
const STATE_PATTERN =
  /[,(] ?(canned|cooked|dried|dry|frozen|ground|raw|(?:semi-)?skimmed|smoked|tinned|uncooked)(?= ?(?:[,)]|$))/gi;

const DESCRIPTOR_PATTERN = new RegExp(
  String.raw`(?<=^| )(?:very |extra[ -])?(?!${MINCED_MEAT})(?:${DESCRIPTORS.join('|')})(?: and)?(?= |$)`,
  'gi',
);

/** Starts a remark: "onion, diced", "salt to taste". "Boneless, skinless thighs" has none. */
const REMARK_PATTERN =
  /(?<!less|bone-in|skin-on|crisp|firm|lean|cooked)[,;]| [-–—] | (?:to taste|to serve|as needed|for|plus)\b/i;

/** The ingredient without remarks: "finely chopped red onion, to serve" gives "red onion". */
export function extractIngredientName(description: string): string {
  const names = description
    .replace(DESCRIPTOR_PATTERN, '')
    .split(REMARK_PATTERN)
    .map((part) => part.replace(/\s+/g, ' ').replace(/^[\s.:*)-]+|[\s.:*~(-]+$/g, ''));
  return names.find(Boolean) ?? description.trim();
}

/** Prefixes `name` with the states that `line` remarks on: "rice, cooked" gives "cooked rice". */
export function addIngredientStates(name: string, line: string): string {
  const states = [...line.matchAll(STATE_PATTERN)]
    .map(([, state = '']) => state.toLowerCase())
    .filter((state) => !name.toLowerCase().includes(state));
  return name && [...states, name].join(' ');
}

/** The one-word remarks in parentheses that can name a variety, as in "flour (almond)". */
export function listVarieties(line: string): string[] {
  return [...line.toLowerCase().matchAll(/\((\p{L}+)\)/gu)]
    .map(([, word = '']) => word)
    .filter((word) => !DESCRIPTORS.includes(word));
}

/** Equal for names that differ only in case, accents or English plural endings. */
export function getIngredientKey(name: string): string {
  return normalizeFoodText(name).split(' ').map(toSingular).join(' ');
}

export function toSingular(word: string): string {
  if (/^chill?(?:ies|is|es?|y|i)$/.test(word)) return 'chilli';
  if (/(?:lea|loa|hal)ves$/.test(word)) return word.replace(/ves$/, 'f');
  if (/[rv]ies$/.test(word)) return word.replace(/ies$/, 'y');
  if (/(?:o|ch|sh|x)es$/.test(word)) return word.slice(0, -2);
  return /..[^su]s$/.test(word) ? word.slice(0, -1) : word;
}

export function toPlural(word: string): string {
  if (/[^aeiou]y$/.test(word)) return word.replace(/y$/, 'ies');
  if (word.endsWith('af')) return word.replace(/f$/, 'ves');
  return /(?:ato|ch|sh|x|lli)$/.test(word) ? `${word}es` : `${word}s`;
}
