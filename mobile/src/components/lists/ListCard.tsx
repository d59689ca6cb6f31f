import { clsx } from 'clsx';
import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '../Card';

/** A card whose direct children are rows separated by hairlines. Long lists use VirtualizedListCard. */
export function ListCard({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card padded={false}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <View key={row.key} className={clsx(index > 0 && 'border-t border-border')}>
            {row}
          </View>
        ))}
    </Card>
  );
}
