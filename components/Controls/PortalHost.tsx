import {useEffect, useMemo, useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {TRANSITION_MS} from '../../styles';
import {
  PortalContext,
  PortalExitContext,
  type PortalRegistry,
} from './portalContext';

interface Props {
  children: ReactNode;
}

interface PortalLayer {
  portalId: string;
  content: ReactNode;
  isExiting: boolean;
}

function upsertLayer(layers: PortalLayer[], layer: PortalLayer): PortalLayer[] {
  return layers.some(({portalId}) => portalId === layer.portalId)
    ? layers.map(other => (other.portalId === layer.portalId ? layer : other))
    : [...layers, layer];
}

/** Draws portals above `children`, newest on top. Screen readers reach only the top layer. */
export function PortalHost({children}: Props) {
  const [layers, setLayers] = useState<PortalLayer[]>([]);
  const isMotionReduced = useReducedMotion();
  const registry = useMemo<PortalRegistry>(
    () => ({
      setContent: (portalId, content) =>
        setLayers(previous =>
          upsertLayer(previous, {portalId, content, isExiting: false}),
        ),
      removeContent: portalId =>
        setLayers(previous =>
          previous.map(layer =>
            layer.portalId === portalId ? {...layer, isExiting: true} : layer,
          ),
        ),
    }),
    [],
  );
  const openLayers = layers.filter(({isExiting}) => !isExiting);
  const topLayer = openLayers[openLayers.length - 1];
  const exitingCount = layers.length - openLayers.length;

  useEffect(() => {
    if (exitingCount === 0) {
      return;
    }
    const timer = setTimeout(
      () => setLayers(previous => previous.filter(({isExiting}) => !isExiting)),
      TRANSITION_MS,
    );
    return () => clearTimeout(timer);
  }, [exitingCount]);

  return (
    <PortalContext value={registry}>
      <View
        aria-hidden={topLayer !== undefined}
        collapsable={false}
        style={styles.base}>
        {children}
      </View>
      {(isMotionReduced ? openLayers : layers).map(layer => (
        <View
          key={layer.portalId}
          aria-hidden={layer !== topLayer}
          collapsable={false}
          style={[StyleSheet.absoluteFill, layer.isExiting && styles.exiting]}>
          <PortalExitContext value={layer.isExiting}>
            {layer.content}
          </PortalExitContext>
        </View>
      ))}
    </PortalContext>
  );
}

const styles = StyleSheet.create({
  base: {flex: 1},
  exiting: {pointerEvents: 'none'},
});
