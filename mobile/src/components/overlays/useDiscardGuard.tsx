import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactElement, useRef, useState } from 'react';

import { DiscardDialog } from './DiscardDialog';

interface DiscardGuard {
  /** Render it anywhere in the screen. */
  discardDialog: ReactElement;
  /** Call it after a successful save, before navigating away. */
  allowLeaving: () => void;
}

/** Asks before the back button, a swipe or Android's back removes a screen with unsaved changes. */
export function useDiscardGuard(hasUnsavedChanges: boolean): DiscardGuard {
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isLeavingAllowed.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  function discardChanges(): void {
    setBlockedAction(null);
    if (blockedAction) navigation.dispatch(blockedAction);
  }

  return {
    discardDialog: (
      <DiscardDialog
        visible={blockedAction !== null}
        onConfirm={discardChanges}
        onCancel={() => setBlockedAction(null)}
      />
    ),
    allowLeaving: () => {
      isLeavingAllowed.current = true;
    },
  };
}
