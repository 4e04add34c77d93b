import { sql, type RawBuilder } from 'kysely';

/** The right side of an `in` test. It binds `values` as one parameter, so any length works. */
export function toValueList<Value extends string | number>(
  values: readonly Value[],
): RawBuilder<Value> {
  return sql<Value>`(select value from json_each(${JSON.stringify(values)}))`;
}
