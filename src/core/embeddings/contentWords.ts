const STOP_WORDS = new Set(
  `about above after again against ago all almost along already also although always am among an and
  another any anybody anyone anything are aren around as at away be became because become been
  before being below between both but by can cannot could couldn did didn do does doesn doing don
  done down during each either else enough especially etc even ever every everyone everything few
  for from further get gets getting go goes going gone got had hadn has hasn have haven having he
  her here hers herself him himself his how however if in into is isn it its itself just let like ll
  many may maybe me might more most much must my myself neither never no nor not nothing now of off
  often on once one oneself only onto or other others our ours ourselves out over own per quite
  rather re really same several shall she should shouldn since so some somebody someone something
  sometimes still such than that the their theirs them themselves then there these they thing things
  this those though through to today too toward towards under until up upon us use used using
  usually various ve very was wasn we went were weren what when where whether which while who whom
  whose why will with within without would wouldn yet you your yours yourself`.split(/\s+/),
);

const COMBINING_ACCENTS = /[\u0300-\u036f]/g;
const NEGATIVE_CONTRACTIONS = /\b[a-z]+n['’]t\b/g;

/** The lower-case, unaccented words of `text` that can carry its meaning, in order. */
export function extractContentWords(text: string): string[] {
  const words = text
    .normalize('NFD')
    .replace(COMBINING_ACCENTS, '')
    .toLowerCase()
    .replace(NEGATIVE_CONTRACTIONS, ' ')
    .match(/\b[a-z]{2,}\b/g);
  return (words ?? []).filter((word) => !STOP_WORDS.has(word));
}
