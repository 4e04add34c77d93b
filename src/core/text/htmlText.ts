import { Parser } from 'htmlparser2';

const BLOCK_TAG_PATTERN = /^(?:br|p|div|li|ul|ol|tr|dd|h\d|section)$/;
const HIDDEN_TAG_PATTERN = /^(?:script|style|noscript|svg|button)$/;

/** The non-empty lines of text in `html`. */
export function extractTextLines(html: string): string[] {
  // Many sites escape their markup twice: "&amp;amp;" and "&lt;p&gt;".
  return stripMarkup(stripMarkup(html))
    .split(/[\r\n]/)
    .map((line) => line.replace(/[\s\p{Cc}\u200b]+/gu, ' ').trim())
    .filter(Boolean);
}

function stripMarkup(html: string): string {
  if (!/[<&]/.test(html)) return html;

  let text = '';
  let hiddenDepth = 0;
  function handleTag(tagName: string, depthChange: number) {
    if (HIDDEN_TAG_PATTERN.test(tagName)) hiddenDepth += depthChange;
    else if (BLOCK_TAG_PATTERN.test(tagName)) text += '\n';
    else if (tagName === 'td') text += ' ';
  }

  // Between tags, a line break is only the layout of the source.
  const hasTags = /<\/[a-z]|<br/i.test(html);
  new Parser({
    onopentagname: (tagName) => handleTag(tagName, 1),
    onclosetag: (tagName) => handleTag(tagName, -1),
    ontext(part) {
      if (hiddenDepth === 0) text += hasTags ? part.replace(/\s+/g, ' ') : part;
    },
  }).end(html);
  return text;
}
