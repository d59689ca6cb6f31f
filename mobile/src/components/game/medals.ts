const MEDALS = ['gold', 'silver', 'bronze'] as const;

/** Also the name of the medal's colour token. */
export type Medal = (typeof MEDALS)[number];

export function getMedal(rank: number | null | undefined): Medal | undefined {
  return rank ? MEDALS[rank - 1] : undefined;
}
