import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { Match, MatchResult } from '@/api';
import { MatchTeams, RESULT_OPTIONS, SignSelector, useIsNarrowScreen } from '@/components';
import { formatMatch } from '@/features/coupons/labels';

import type { EditedMatch, ResultValue } from './edits';
import { VoidReasonSheet } from './VoidReasonSheet';

interface ResultRowProps {
  editedMatch: EditedMatch;
  badge: ReactElement;
  /** Pressing the selected option again clears the result. */
  isClearable?: boolean;
  disabled?: boolean;
  onChange: (match: Match, value: ResultValue) => void;
}

export function ResultRow({
  editedMatch: { match, value },
  badge,
  isClearable = false,
  disabled,
  onChange,
}: ResultRowProps): ReactElement {
  const isNarrowScreen = useIsNarrowScreen();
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
      fullWidth={isNarrowScreen}
      disabled={disabled}
      onChange={handleOptionPress}
    />
  );
  return (
    <View className={isNarrowScreen ? 'gap-2 p-3' : 'gap-1.5 py-[7px] pl-4 pr-2'}>
      <View className="flex-row items-center gap-2">
        <MatchTeams home={match.homeTeam} away={match.awayTeam} />
        {!isNarrowScreen && selector}
      </View>
      {isNarrowScreen && selector}
      {badge}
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
