import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components';

import { formatFixture } from './matches';
import { MatchRow } from './MatchRow';
import type { Fixture } from './types';

interface FixtureOptionProps {
  match: Fixture;
  order: number;
  isOnCoupon: boolean;
  checked: boolean;
  disabled: boolean;
  onToggle: () => void;
}

export function FixtureOption({
  match,
  order,
  isOnCoupon,
  checked,
  disabled,
  onToggle,
}: FixtureOptionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Pressable
      role="checkbox"
      aria-label={formatFixture(match)}
      aria-checked={checked}
      disabled={disabled}
      className="bg-surface active:bg-inset"
      onPress={onToggle}
    >
      <MatchRow
        match={match}
        order={order}
        warning={isOnCoupon ? t('editor.matches.alreadyAdded') : undefined}
        trailing={
          <View className="w-12 items-center">
            <Icon
              name={checked ? 'checkmark-circle' : 'ellipse-outline'}
              size={24}
              tone={checked ? 'accent' : 'muted'}
            />
          </View>
        }
      />
    </Pressable>
  );
}
