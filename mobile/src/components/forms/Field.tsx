import { clsx } from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../Text';
import { useAnnouncement } from '../useAnnouncement';

export interface FieldProps {
  label: string;
  /** Shown under the control while there is no error. */
  hint?: string;
  error?: string;
  /** Layout classes, such as `flex-1`. */
  className?: string;
}

export function getFieldBoxClasses(error: string | undefined, isFocused = false): string {
  const borderClass = isFocused ? 'border-accent' : 'border-border-strong';
  return clsx('rounded-xl border bg-surface', error === undefined ? borderClass : 'border-danger');
}

/** The label above a control and the hint or error under it. */
export function Field({
  label,
  hint,
  error,
  className,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  useAnnouncement(error);
  return (
    <View className={clsx('gap-1.5', className)}>
      <Text variant="label" tone="muted">
        {label}
      </Text>
      {children}
      {error !== undefined && (
        <Text role="alert" variant="caption" tone="danger">
          {error}
        </Text>
      )}
      {error === undefined && hint !== undefined && (
        <Text variant="caption" tone="muted">
          {hint}
        </Text>
      )}
    </View>
  );
}
