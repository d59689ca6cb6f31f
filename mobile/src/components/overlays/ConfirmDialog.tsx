import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';

import { Button } from '../Button';
import { ContentSizedScrollView } from '../layout/ContentSizedScrollView';
import { Notice } from '../Notice';
import { Text } from '../Text';
import { Overlay } from './Overlay';
import { TRANSITION_DURATION_MS } from './transition';

interface ConfirmDialogProps {
  visible: boolean;
  title: string;
  /** For a destructive action, it names what is lost. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** Also prevents cancelling, which would hide the outcome without stopping the request. */
  loading?: boolean;
  /** Why the last attempt failed. */
  error?: string;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

export function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive = false,
  loading = false,
  error,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps): ReactElement | null {
  const { t } = useTranslation();
  if (!visible) return null;

  function handleDismiss(): void {
    if (!loading) onCancel();
  }
  return (
    <Overlay title={title} onDismiss={handleDismiss}>
      <Animated.View
        entering={FadeIn.duration(TRANSITION_DURATION_MS)}
        exiting={FadeOut.duration(TRANSITION_DURATION_MS)}
        style={{ margin: 'auto', width: '88%', maxWidth: 380, maxHeight: '90%' }}
      >
        <View
          role="alertdialog"
          aria-label={title}
          className="shrink gap-5 rounded-3xl border border-border bg-surface p-5"
        >
          <ContentSizedScrollView persistentScrollbar contentContainerClassName="gap-2">
            <Text role="heading" variant="title">
              {title}
            </Text>
            <Text tone="muted">{message}</Text>
            {children}
            {error !== undefined && <Notice tone="danger" message={error} />}
          </ContentSizedScrollView>
          <View className="gap-2">
            <Button
              variant={destructive ? 'danger' : 'primary'}
              label={confirmLabel}
              loading={loading}
              onPress={onConfirm}
            />
            <Button
              variant="secondary"
              label={cancelLabel ?? t('common.actions.cancel')}
              disabled={loading}
              onPress={onCancel}
            />
          </View>
        </View>
      </Animated.View>
    </Overlay>
  );
}
