import { type ComponentType, type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { Match, MatchResult } from '@/api';
import { MatchTeams, RESULT_OPTIONS, SignSelector } from '@/components';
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
  /** Puts the selector under the teams. */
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
  const matchLabel = formatMatch(match);

  function changeResult(result: MatchResult | null, postponed = false): void {
    onChange(match, { result, postponed });
  }

  function handleOptionPress(option: MatchResult): void {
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
    <View className={isStacked ? 'gap-2 p-3' : 'gap-1.5 py-[7px] pl-3 pr-1.5'}>
      <View className="flex-row items-center gap-1">
        <MatchTeams home={match.homeTeam} away={match.awayTeam} />
        {!isStacked && selector}
      </View>
      {isStacked && selector}
      <BadgeComponent editedMatch={editedMatch} />
      <VoidReasonSheet
        visible={isSheetVisible}
        matchLabel={matchLabel}
        onSelect={(postponed) => changeResult('void', postponed)}
        onClear={isClearable && value.result === 'void' ? () => changeResult(null) : undefined}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}
