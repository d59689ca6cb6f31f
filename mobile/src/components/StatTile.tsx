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
    <Card accessible padded={false} className="flex-1 p-3">
      <Text variant="title" numberOfLines={1}>
        {value}
      </Text>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
    </Card>
  );
}
