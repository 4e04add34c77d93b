import { parse as parseYaml } from 'yaml';

import { UserError } from '@/core/errors/userError';

import { trimBlankLines } from './importedEntry';

/** Keys are in lower case, and scalars are strings, so `title: 001` keeps its zeros. */
export type FrontMatter = Record<string, unknown>;

const FRONT_MATTER_PATTERN = /^\s*---[ \t]*\n([^]*?\n)??(?:---|\.\.\.)[ \t]*(?:\n|$)/;
/** A first key, JSON or nothing. Any other text follows a horizontal rule. */
const MAPPING_START_PATTERN = /^(?:[ \t]*(?:#.*)?\n)*[ \t]*(?:\{|[^\s:#-][^:\n]{0,60}:\s)|^\s*$/;
const UNQUOTED_TAGS_PATTERN = /^tags?:[^"'\n]*$(?:\n[ \t]*-[^"'\n]*$)*/im;

const YAML_OPTIONS = { schema: 'failsafe', logLevel: 'error', uniqueKeys: false } as const;

/** Splits a Markdown file. Throws a `UserError` if its front matter is not valid YAML. */
export function splitFrontMatter(text: string): { frontMatter: FrontMatter; body: string } {
  const [block, source = ''] = FRONT_MATTER_PATTERN.exec(text) ?? [];
  if (!block || !MAPPING_START_PATTERN.test(source)) {
    return { frontMatter: {}, body: trimBlankLines(text) };
  }
  return { frontMatter: parseFrontMatter(source), body: trimBlankLines(text.slice(block.length)) };
}

function parseFrontMatter(source: string): FrontMatter {
  // People type `tags: #work`, which YAML would read as a comment.
  const yaml = source.replace(UNQUOTED_TAGS_PATTERN, (tags) =>
    tags.replace(/(?<=[\s[,])#(?=\S)/g, ''),
  );
  try {
    const entries = Object.entries((parseYaml(yaml, YAML_OPTIONS) ?? {}) as FrontMatter)
      .filter(([, value]) => value !== null && value !== '')
      .map(([key, value]) => [key.toLowerCase(), value] as const);
    return Object.fromEntries(entries);
  } catch (error) {
    throw new UserError(
      'The front matter is not valid YAML. Indent with spaces, and quote values that hold : or @.',
      { cause: error },
    );
  }
}
