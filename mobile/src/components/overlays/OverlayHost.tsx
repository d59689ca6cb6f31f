import {
  createContext,
  type ReactElement,
  type ReactNode,
  use,
  useId,
  useLayoutEffect,
  useMemo,
  useState,
} from 'react';
import { View } from 'react-native';

import { ToastOutlet } from './Toast';

interface OverlayRegistry {
  setOverlay: (id: string, content: ReactNode) => void;
  removeOverlay: (id: string) => void;
}

const OverlayRegistryContext = createContext<OverlayRegistry | null>(null);

/**
 * Draws sheets and dialogs above the navigator in opening order, and toasts above them all.
 *
 * They are plain views, not React Native Modals: on iOS a Modal covers toasts, and neither a second
 * Modal nor the share sheet can be presented while one is dismissing.
 */
export function OverlayHost({ children }: { children: ReactNode }): ReactElement {
  const [overlays, setOverlays] = useState(new Map<string, ReactNode>());
  const registry = useMemo<OverlayRegistry>(
    () => ({
      setOverlay: (id, content) => setOverlays((current) => new Map(current).set(id, content)),
      removeOverlay: (id) =>
        setOverlays((current) => new Map([...current].filter(([key]) => key !== id))),
    }),
    [],
  );
  return (
    <OverlayRegistryContext value={registry}>
      <View collapsable={false} aria-hidden={overlays.size > 0} className="flex-1">
        {children}
      </View>
      {[...overlays].map(([id, content], index) => (
        <View
          key={id}
          collapsable={false}
          aria-hidden={index < overlays.size - 1}
          className="absolute inset-0 overflow-hidden"
        >
          {content}
        </View>
      ))}
      <ToastOutlet />
    </OverlayRegistryContext>
  );
}

/** Mounts `children` in the OverlayHost. They see the contexts above the host, not the route's. */
export function Portal({ children }: { children: ReactNode }): null {
  const id = useId();
  const registry = use(OverlayRegistryContext);
  if (registry === null) throw new Error('Portal requires an OverlayHost ancestor');

  useLayoutEffect(() => registry.setOverlay(id, children), [registry, id, children]);
  useLayoutEffect(() => () => registry.removeOverlay(id), [registry, id]);
  return null;
}
