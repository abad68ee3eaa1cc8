// Looks up which terms exist in the index, for completion and typo correction.
import type { Database } from 'better-sqlite3';

export interface Vocabulary {
  countPlaces(term: string): number;
  /** The most frequent terms that start with `prefix`. */
  completeTerm(prefix: string, limit: number): string[];
  /** The most frequent of `candidates` that exist. */
  filterTerms(candidates: string[], limit: number): string[];
}

const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];

/** Every string one deletion, transposition, substitution or insertion away. */
export function listSingleEdits(text: string): string[] {
  const edits: string[] = [];
  for (let index = 0; index <= text.length; index++) {
    const head = text.slice(0, index);
    const tail = text.slice(index);
    edits.push(head + tail.slice(1));
    edits.push(head + tail.charAt(1) + tail.charAt(0) + tail.slice(2));
    for (const letter of ALPHABET) {
      edits.push(head + letter + tail.slice(1), head + letter + tail);
    }
  }
  return edits.filter(edit => edit !== text);
}

export function openVocabulary(database: Database): Vocabulary {
  const selectCount = database
    .prepare<[string], number>(
      'SELECT place_count FROM vocabulary WHERE term = ?'
    )
    .pluck();
  const selectCompletions = database
    .prepare<object, string>(
      `SELECT term FROM vocabulary WHERE term BETWEEN @prefix AND @prefix || '~'
       ORDER BY place_count DESC LIMIT @limit`
    )
    .pluck();
  const selectExisting = database
    .prepare<[string, number], string>(
      `SELECT DISTINCT term FROM json_each(?) CROSS JOIN vocabulary ON term = value
       ORDER BY place_count DESC LIMIT ?`
    )
    .pluck();

  return {
    countPlaces: term => selectCount.get(term) ?? 0,
    completeTerm: (prefix, limit) => selectCompletions.all({ prefix, limit }),
    filterTerms: (candidates, limit) =>
      selectExisting.all(JSON.stringify(candidates), limit),
  };
}
