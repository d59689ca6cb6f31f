import type { ScaledSize } from 'react-native';

/** In points: the screen's margins, the row's padding, a shield and the four options. */
const RESERVED_WIDTH = 296;
/** In points, for a name with wide letters such as "Cremonese". */
const CHARACTER_WIDTH = 9.3;
const MAX_LINE_COUNT = 2;

/** Estimates whether `teamName` fits beside the result selector with no word split or truncated. */
export function fitsBesideSelector(
  teamName: string,
  { width, fontScale }: Pick<ScaledSize, 'width' | 'fontScale'>,
): boolean {
  const lineLength = Math.floor((width - RESERVED_WIDTH) / (CHARACTER_WIDTH * fontScale));
  return (
    teamName.length <= lineLength * MAX_LINE_COUNT &&
    teamName.split(' ').every((word) => word.length <= lineLength)
  );
}
