import {
  createContext,
  useId,
  useLayoutEffect,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';

import { useRequiredContext } from '@/context/useRequiredContext';

type Overlays = Record<string, ReactNode>;

const OverlayContext = createContext<Dispatch<SetStateAction<Overlays>> | null>(null);

/**
 * Draws sheets above the navigator, and hides what they cover from screen readers. React Native's
 * Modal is not used: it covers toasts, and iOS cannot present one while another is closing.
 */
export function OverlayProvider({ children }: PropsWithChildren) {
  const [overlays, setOverlays] = useState<Overlays>({});
  const entries = Object.entries(overlays).filter(([, overlay]) => overlay);

  return (
    <OverlayContext value={setOverlays}>
      <View style={styles.content} aria-hidden={entries.length > 0} collapsable={false}>
        {children}
      </View>
      {entries.map(([id, overlay], index) => (
        <View key={id} style={styles.overlay} aria-hidden={index < entries.length - 1}>
          {overlay}
        </View>
      ))}
    </OverlayContext>
  );
}

/** Renders `overlay` in OverlayProvider for as long as the calling component is mounted. */
export function useOverlay(overlay: ReactNode): void {
  const setOverlays = useRequiredContext(OverlayContext, 'OverlayProvider');
  const id = useId();

  useLayoutEffect(() => {
    setOverlays((overlays) => ({ ...overlays, [id]: overlay }));
  }, [id, overlay, setOverlays]);

  useLayoutEffect(
    () => () => setOverlays(({ [id]: _removed, ...remaining }) => remaining),
    [id, setOverlays],
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  overlay: { ...StyleSheet.absoluteFill, overflow: 'hidden' },
});
