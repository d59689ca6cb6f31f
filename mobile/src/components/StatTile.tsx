import type { ReactElement } from 'react';

import { Card } from './Card';
import { Text } from './Text';

interface StatTileProps {
  value: string | number;
  label: string;
}

/** One figure with its caption. Tiles in a `flex-row` share the width equally. */
export function StatTile({ value, label }: StatTileProps): ReactElement {
  return (
    <Card accessible padded={false} className="flex-1 py-3 pl-3 pr-1">
      <Text variant="title" numberOfLines={1} adjustsFontSizeToFit>
        {value}
      </Text>
      <Text variant="caption" tone="muted" dense>
        {label}
      </Text>
    </Card>
  );
}
