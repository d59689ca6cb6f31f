import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import Animated, { FadeInUp, FadeOutUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import type { Tone } from '../tones';
import { TRANSITION_DURATION_MS } from './transition';

const toastKinds = {
  success: { icon: 'checkmark-circle', tone: 'success', durationMs: 3500 },
  info: { icon: 'information-circle', tone: 'accent', durationMs: 5000 },
  error: { icon: 'alert-circle', tone: 'danger', durationMs: 7000 },
} satisfies Record<string, { icon: IconName; tone: Tone; durationMs: number }>;

interface Toast {
  message: string;
  kind: keyof typeof toastKinds;
}

const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Shows `message` in place of the current toast. It can be called outside React. */
export function showToast(message: string, kind: Toast['kind'] = 'success'): void {
  useToastStore.setState({ toast: { message, kind } });
  AccessibilityInfo.announceForAccessibility(message);
}

function hideToast(): void {
  useToastStore.setState({ toast: null });
}

/** Draws the toast at the top, clear of the keyboard and the main action. Touches pass through it. */
export function ToastOutlet(): ReactElement {
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (toast === null) return;
    const timeout = setTimeout(hideToast, toastKinds[toast.kind].durationMs);
    return () => clearTimeout(timeout);
  }, [toast]);

  useEffect(() => hideToast, []);

  return (
    <View className="pointer-events-none absolute left-4 right-4" style={{ top: insets.top + 6 }}>
      {toast && (
        <Animated.View
          entering={FadeInUp.duration(TRANSITION_DURATION_MS)}
          exiting={FadeOutUp.duration(TRANSITION_DURATION_MS)}
        >
          <View
            accessible
            role="alert"
            className="min-h-[52px] flex-row items-center gap-3 rounded-2xl border border-border-strong bg-raised px-4 py-3"
            style={{ boxShadow: '0 8px 24px rgba(2, 6, 23, 0.25)' }}
          >
            <Icon name={toastKinds[toast.kind].icon} size={22} tone={toastKinds[toast.kind].tone} />
            <Text variant="bodyStrong" className="flex-1">
              {toast.message}
            </Text>
          </View>
        </Animated.View>
      )}
    </View>
  );
}
