import { sql, type Expression } from 'kysely';
import { eb, type Condition } from './sql';

/** True if the folded `column` contains every word of `searchText`, in any order. */
export function matchesSearch(column: Expression<string>, searchText = ''): Condition {
  const words = searchText.split(/\s+/).filter(Boolean);
  return eb.and(
    words.map((word) => sql<boolean>`${column} like (select build_like_pattern(${word}))`),
  );
}
