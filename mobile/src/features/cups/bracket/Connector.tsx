import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { TieView } from '../roundViews';

export const CONNECTOR_WIDTH = 20;

function getLineClass(isOwnPath: boolean | undefined): string {
  return isOwnPath ? 'border-accent' : 'border-border-strong';
}

/**
 * The lines from the two previous ties to `tie`, left of its cell.
 * A cell is twice as high as those of the previous round, so their centres are at 25% and 75%.
 */
export function Connector({ tie }: { tie: TieView }): ReactElement {
  return (
    <View
      className="absolute top-1/4 h-1/2 flex-row"
      style={{ left: -CONNECTOR_WIDTH, width: CONNECTOR_WIDTH }}
    >
      <View className="flex-1">
        <View
          className={clsx(
            'flex-1 rounded-tr-lg border-r-2 border-t-2',
            getLineClass(tie.sideA.isOwn),
          )}
        />
        <View
          className={clsx(
            'flex-1 rounded-br-lg border-b-2 border-r-2',
            getLineClass(tie.sideB?.isOwn),
          )}
        />
      </View>
      <View className={clsx('flex-1 self-center border-t-2', getLineClass(tie.isOwn))} />
    </View>
  );
}
