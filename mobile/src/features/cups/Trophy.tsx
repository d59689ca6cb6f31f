import type { ReactElement } from 'react';

import { Icon } from '@/components';
import { useColors } from '@/theme';

export function Trophy({ size }: { size: number }): ReactElement {
  const colors = useColors();
  return <Icon name="trophy" size={size} color={colors.gold} />;
}
