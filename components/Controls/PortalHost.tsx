import {useMemo, useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {PortalContext, type PortalRegistry} from './portalContext';

interface Props {
  children: ReactNode;
}

/** Draws portals above `children`, newest on top. Screen readers reach only the top layer. */
export function PortalHost({children}: Props) {
  const [contents, setContents] = useState(new Map<string, ReactNode>());
  const registry = useMemo<PortalRegistry>(
    () => ({
      setContent: (portalId, content) =>
        setContents(previous => new Map(previous).set(portalId, content)),
      removeContent: portalId =>
        setContents(
          previous => new Map([...previous].filter(([id]) => id !== portalId)),
        ),
    }),
    [],
  );
  return (
    <PortalContext value={registry}>
      <View
        aria-hidden={contents.size > 0}
        collapsable={false}
        style={styles.base}>
        {children}
      </View>
      {[...contents].map(([portalId, content], index) => (
        <View
          key={portalId}
          aria-hidden={index < contents.size - 1}
          collapsable={false}
          style={styles.layer}>
          {content}
        </View>
      ))}
    </PortalContext>
  );
}

const styles = StyleSheet.create({
  base: {flex: 1},
  layer: {...StyleSheet.absoluteFill, pointerEvents: 'box-none'},
});
