import { clsx } from 'clsx';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useColors } from '@/theme';

import { Card } from './Card';
import { ListCard } from './lists/ListCard';

const PULSE_DURATION_MS = 800;

/** A pulsing placeholder block. `className` sets its size. */
export function Skeleton({
  className,
  round = false,
}: {
  className: string;
  round?: boolean;
}): ReactElement {
  const colors = useColors();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <View className={clsx('overflow-hidden', round ? 'rounded-full' : 'rounded-lg', className)}>
      <Animated.View
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.border }, pulseStyle]}
      />
    </View>
  );
}

function LoadingRegion({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();

  return (
    <View
      accessible
      aria-busy
      role="progressbar"
      aria-label={t('common.loading')}
      className="gap-3"
    >
      {children}
    </View>
  );
}

/** The first-load placeholder of a form screen. It has no outer padding. */
export function SkeletonForm(): ReactElement {
  return (
    <LoadingRegion>
      {['h-12', 'h-12', 'h-44'].map((heightClass, index) => (
        <View key={index} className="gap-2.5 py-1">
          <Skeleton className="h-3 w-24" />
          <Skeleton className={heightClass} />
        </View>
      ))}
    </LoadingRegion>
  );
}

interface SkeletonListProps {
  rowCount?: number;
  /** Adds the placeholder of a summary card above the rows. */
  withBanner?: boolean;
}

/** The first-load placeholder of a list screen. It has no outer padding. */
export function SkeletonList({
  rowCount = 6,
  withBanner = false,
}: SkeletonListProps): ReactElement {
  return (
    <LoadingRegion>
      {withBanner && (
        <Card className="gap-3">
          <Skeleton className="h-3 w-20" />
          <Skeleton className="h-6 w-40" />
          <Skeleton className="h-9 w-52" />
        </Card>
      )}
      <ListCard>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} className="h-16 flex-row items-center gap-3 px-4">
            <Skeleton round className="h-9 w-9" />
            <View className="flex-1 gap-2">
              <Skeleton className={clsx('h-3.5', index % 2 === 0 ? 'w-3/5' : 'w-2/5')} />
              <Skeleton className="h-2.5 w-1/4" />
            </View>
            <Skeleton className="h-5 w-8" />
          </View>
        ))}
      </ListCard>
    </LoadingRegion>
  );
}
