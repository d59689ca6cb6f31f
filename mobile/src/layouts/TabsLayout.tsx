import { Tabs } from 'expo-router/js-tabs';
import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, Text } from '@/components';
import { useCurrentLeague } from '@/features/shell/currentLeague';
import { useColors } from '@/theme';

import { useTabPrefetch } from './useTabPrefetch';

const ICON_AREA_HEIGHT = 42;
const LABEL_HEIGHT = 14;

const TABS = [
  { name: 'coupon', icon: 'football' },
  { name: 'standings', icon: 'podium' },
  { name: 'cups', icon: 'trophy' },
  { name: 'archive', icon: 'albums' },
  { name: 'profile', icon: 'person' },
] as const;

export function TabsLayout(): ReactElement {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  // Not capped, because Android applies `maxFontSizeMultiplier` to the font but not to its line.
  const labelHeight = LABEL_HEIGHT * useWindowDimensions().fontScale;
  const league = useCurrentLeague();
  useTabPrefetch(league.id);

  return (
    <Tabs
      // The key resets each tab's filters and scroll position when the league changes.
      screenLayout={({ children }) => <Fragment key={league.id}>{children}</Fragment>}
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: ICON_AREA_HEIGHT + labelHeight + insets.bottom, elevation: 0 },
      }}
    >
      {TABS.map(({ name, icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            tabBarAccessibilityLabel: t(`common.tabs.${name}`),
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                size={24}
                color={focused ? colors.primary : colors.muted}
              />
            ),
            tabBarLabel: ({ focused }) => (
              // The margin cancels the tab's padding, which large text needs.
              <View className="-mx-[5px] self-stretch">
                <Text
                  variant="micro"
                  weight="semibold"
                  tone={focused ? 'primary' : 'muted'}
                  numberOfLines={1}
                  adjustsFontSizeToFit
                  dense
                  className="text-center"
                >
                  {t(`common.tabs.${name}`)}
                </Text>
              </View>
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
