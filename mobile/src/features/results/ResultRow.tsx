import { type ComponentType, type ReactElement, useRef, useState } from 'react';

import type { Match, MatchResult } from '@/api';
import { DOUBLE_TAP_INTERVAL_MS, RESULT_OPTIONS, SelectorRow, SignSelector } from '@/components';
import { formatMatch } from '@/utils/labels';

import type { EditedMatch, ResultValue } from './edits';
import { VoidReasonSheet } from './VoidReasonSheet';

export interface ResultRowOptions {
  BadgeComponent: ComponentType<{ editedMatch: EditedMatch }>;
  /** Pressing the selected option again clears the result. */
  isClearable?: boolean;
  disabled?: boolean;
  onChange: (match: Match, value: ResultValue) => void;
}

interface ResultRowProps extends ResultRowOptions {
  editedMatch: EditedMatch;
  isStacked: boolean;
}

export function ResultRow({
  editedMatch,
  isStacked,
  BadgeComponent,
  isClearable = false,
  disabled,
  onChange,
}: ResultRowProps): ReactElement {
  const { match, value } = editedMatch;
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const lastPress = useRef({ option: '', time: 0 });
  const matchLabel = formatMatch(match);

  function changeResult(result: MatchResult | null, postponed = false): void {
    onChange(match, { result, postponed });
  }

  function handleOptionPress(option: MatchResult): void {
    const previousPress = lastPress.current;
    const time = Date.now();
    lastPress.current = { option, time };
    // A double tap would set a result and clear it again.
    if (option === previousPress.option && time - previousPress.time < DOUBLE_TAP_INTERVAL_MS)
      return;

    if (option === 'void') setIsSheetVisible(true);
    else if (option !== value.result) changeResult(option);
    else if (isClearable) changeResult(null);
  }

  const selector = (
    <SignSelector
      options={RESULT_OPTIONS}
      value={value.result}
      matchLabel={matchLabel}
      fullWidth={isStacked}
      disabled={disabled}
      onChange={handleOptionPress}
    />
  );
  return (
    <SelectorRow
      home={match.homeTeam}
      away={match.awayTeam}
      selector={selector}
      isStacked={isStacked}
    >
      <BadgeComponent editedMatch={editedMatch} />
      <VoidReasonSheet
        visible={isSheetVisible}
        matchLabel={matchLabel}
        onSelect={(postponed) => changeResult('void', postponed)}
        onClear={isClearable && value.result === 'void' ? () => changeResult(null) : undefined}
        onClose={() => setIsSheetVisible(false)}
      />
    </SelectorRow>
  );
}
