import { useWindowDimensions } from 'react-native';

import { useIsNarrowScreen } from '../layout/useIsNarrowScreen';

/** In points: the screen's margins, the card's border, the row's padding and gap, and a shield. */
const RESERVED_WIDTH = 82;
const OPTION_WIDTH = { regular: 54, compact: 48 };
const OPTION_GAP = 4;
const MAX_REGULAR_OPTION_COUNT = 3;
/** In points, averaged over team names in the bodyStrong variant. */
const CHARACTER_WIDTH = { regular: 9.9, narrow: 4.7 };
const NARROW_CHARACTERS = ' .’Ifijlrt';

function estimateTextWidth(text: string): number {
  return Array.from(text)
    .map(
      (character) => CHARACTER_WIDTH[NARROW_CHARACTERS.includes(character) ? 'narrow' : 'regular'],
    )
    .reduce((sum, width) => sum + width, 0);
}

/** Estimates whether `teamName` fits on two lines of `lineWidth` points with no word split. */
function fitsOnTwoLines(teamName: string, lineWidth: number): boolean {
  const words = teamName.split(' ');
  const fitsOnLine = (line: string[]): boolean => estimateTextWidth(line.join(' ')) <= lineWidth;
  return words.some(
    (_, index) => fitsOnLine(words.slice(0, index)) && fitsOnLine(words.slice(index)),
  );
}

/** Returns the width in points of each option of a selector that is beside the teams. */
export function useOptionWidth(optionCount: number): number {
  const isCompact = useIsNarrowScreen() || optionCount > MAX_REGULAR_OPTION_COUNT;
  return OPTION_WIDTH[isCompact ? 'compact' : 'regular'];
}

/**
 * Returns true if the selectors must go under the teams, because a name does not fit beside one.
 * All `matches` share one layout, so that each sign keeps its column.
 */
export function useIsSelectorStacked(
  matches: Record<'homeTeam' | 'awayTeam', { name: string }>[],
  optionCount: number,
): boolean {
  const teams = matches.flatMap(({ homeTeam, awayTeam }) => [homeTeam, awayTeam]);
  const { width, fontScale } = useWindowDimensions();
  const selectorWidth = optionCount * (useOptionWidth(optionCount) + OPTION_GAP) - OPTION_GAP;
  const lineWidth = (width - RESERVED_WIDTH - selectorWidth) / fontScale;
  return teams.some(({ name }) => !fitsOnTwoLines(name, lineWidth));
}
