import type { Match, Schemas } from '@/api';

export type ResultValue = Pick<Match, 'result' | 'postponed'>;

/** A result chosen on this phone that the server has not stored. */
export interface ResultEdit {
  matchId: string;
  value: ResultValue;
  hasFailed: boolean;
}

export interface EditedMatch {
  /** As stored on the server. */
  match: Match;
  /** The edited result, or else the stored one. */
  value: ResultValue;
  isChanged: boolean;
  hasFailed: boolean;
}

export function applyEdits(matches: Match[], edits: ResultEdit[]): EditedMatch[] {
  return matches.map((match) => {
    const edit = edits.find(({ matchId }) => matchId === match.id);
    const { result, postponed } = edit?.value ?? match;
    return {
      match,
      value: { result, postponed },
      isChanged: result !== match.result || postponed !== match.postponed,
      hasFailed: edit?.hasFailed ?? false,
    };
  });
}

/** Returns one entry for each match that has a result. */
export function buildResultInputs(editedMatches: EditedMatch[]): Schemas['ResultInput'][] {
  return editedMatches.flatMap(({ match, value: { result, postponed } }) =>
    result === null ? [] : [{ matchId: match.id, result, postponed }],
  );
}
