import { normalizeFoodText } from '@/core/foods/searchText';

/** Words about size or preparation, which do not change what is bought or its nutrition. */
const DESCRIPTORS =
  `beaten big chopped coarsely cold crumbled cubed diced drained finely fresh freshly
  grated halved large lightly medium melted minced optional packed peeled quartered rinsed ripe
  roughly shredded sifted sliced small softened thinly warm`.split(/\s+/);

const DESCRIPTOR_PATTERN = new RegExp(
  String.raw`(?<=^| )(?:very |extra[ -])?(?:${DESCRIPTORS.join('|')})(?: and)?(?= |$)`,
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
