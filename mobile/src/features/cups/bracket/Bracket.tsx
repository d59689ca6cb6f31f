import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import Animated, {
  clamp,
  useAnimatedReaction,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { FilterChips, useDenseFontScale } from '@/components';

import { formatRoundName } from '../labels';
import type { RoundView } from '../roundViews';
import { BracketColumn } from './BracketColumn';
import { CONNECTOR_WIDTH } from './Connector';

const SCREEN_MARGIN = 16;
const COLUMN_HEADER_HEIGHT = 32;
const CELL_HEIGHT = 114;

interface BracketProps {
  cupId: string;
  rounds: RoundView[];
  /** The index in `rounds` that is scrolled into view at first. */
  initialIndex: number;
}

/**
 * Shows two rounds at a time and snaps from round to round. Its height follows the scroll offset
 * and always fits the leftmost round, so later rounds are not spread over the opening round's height.
 */
export function Bracket({ cupId, rounds, initialIndex }: BracketProps): ReactElement {
  const { t } = useTranslation();
  const { width } = useWindowDimensions();
  const fontScale = useDenseFontScale();
  const columnWidth = (width - 2 * SCREEN_MARGIN - CONNECTOR_WIDTH) / 2;
  const pageWidth = columnWidth + CONNECTOR_WIDTH;
  const lastPageIndex = rounds.length - 2;

  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  const pageOffset = useSharedValue(0);
  const [pageIndex, setPageIndex] = useState(0);

  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    pageOffset.set(clamp(contentOffset.x / pageWidth, 0, lastPageIndex));
  });
  const heightStyle = useAnimatedStyle(() => {
    const tieCount = 2 ** (lastPageIndex + 1 - pageOffset.get());
    return { height: (COLUMN_HEADER_HEIGHT + tieCount * CELL_HEIGHT) * fontScale };
  });
  useAnimatedReaction(
    () => Math.round(pageOffset.get()),
    (index, previousIndex) => {
      if (index !== previousIndex) scheduleOnRN(setPageIndex, index);
    },
  );
  useEffect(() => {
    const x = Math.min(initialIndex, lastPageIndex) * pageWidth;
    scrollRef.current?.scrollTo({ x, animated: false });
  }, [initialIndex, lastPageIndex, pageWidth, scrollRef]);

  return (
    <>
      {lastPageIndex > 0 && (
        <FilterChips
          label={t('cups.bracket.rounds')}
          options={rounds
            .slice(0, -1)
            .map((round, index) => ({ value: index, label: formatRoundName(round) }))}
          value={pageIndex}
          onChange={(index) => scrollRef.current?.scrollTo({ x: index * pageWidth })}
        />
      )}
      <Animated.ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        alwaysBounceHorizontal={false}
        snapToInterval={pageWidth}
        decelerationRate="fast"
        onScroll={handleScroll}
        style={{ flexGrow: 0, marginHorizontal: -SCREEN_MARGIN }}
      >
        <Animated.View
          style={[
            { flexDirection: 'row', gap: CONNECTOR_WIDTH, paddingHorizontal: SCREEN_MARGIN },
            heightStyle,
          ]}
        >
          {rounds.map((round) => (
            <BracketColumn key={round.round} cupId={cupId} round={round} width={columnWidth} />
          ))}
        </Animated.View>
      </Animated.ScrollView>
    </>
  );
}
