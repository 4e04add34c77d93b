import { SqliteQueryCompiler, type KyselyPlugin } from 'kysely';

const READ_TABLE_PATTERN = /\b(?:from|join)\s+"?(\w+)/gi;
const WRITTEN_TABLE_PATTERN = /\b(?:into|update(?! set)|delete from)\s+"?(\w+)/gi;

/** A plugin that adds each table that a query reads to `tableNames`. */
export function trackReadTables(tableNames: Set<string>): KyselyPlugin {
  return trackTables(READ_TABLE_PATTERN, tableNames);
}

/** A plugin that adds each table that a query writes to `tableNames`. */
export function trackWrittenTables(tableNames: Set<string>): KyselyPlugin {
  return trackTables(WRITTEN_TABLE_PATTERN, tableNames);
}

// Matching the compiled SQL, not the syntax tree, also covers tables named in raw SQL.
function trackTables(pattern: RegExp, tableNames: Set<string>): KyselyPlugin {
  const compiler = new SqliteQueryCompiler();
  return {
    transformQuery({ node, queryId }) {
      for (const [, tableName] of compiler.compileQuery(node, queryId).sql.matchAll(pattern)) {
        if (tableName) tableNames.add(tableName);
      }
      return node;
    },
    transformResult: ({ result }) => Promise.resolve(result),
  };
}
