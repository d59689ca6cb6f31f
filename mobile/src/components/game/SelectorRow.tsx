import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { MatchTeams } from './MatchTeams';

interface SelectorRowProps extends ComponentProps<typeof MatchTeams> {
  selector: ReactElement;
  /** Puts `selector` under the teams instead of beside them. */
  isStacked: boolean;
  children?: ReactNode;
}

/** A match with its signs, and `children` below them. */
export function SelectorRow({
  home,
  away,
  selector,
  isStacked,
  children,
}: SelectorRowProps): ReactElement {
  return (
    <View className={isStacked ? 'gap-2 p-3' : 'gap-1.5 py-[7px] pl-3 pr-1.5'}>
      <View className="flex-row items-center gap-1">
        <MatchTeams home={home} away={away} />
        {!isStacked && selector}
      </View>
      {isStacked && selector}
      {children}
    </View>
  );
}
