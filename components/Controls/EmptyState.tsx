import type {ReactNode} from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import type {ColourName} from '../../lib/Domain/appearance';
import {AppText} from './AppText';
import type {IconDefinition} from './Icon';
import {IconTile} from './IconTile';

interface Props {
  title: string;
  message?: string;
  icon?: IconDefinition;
  colour?: ColourName;
  isDestructive?: boolean;
  /** Replaces the icon tile. */
  artwork?: ReactNode;
  /** Smaller, for use inside a card or a list. */
  isCompact?: boolean;
  /** Buttons for the next step. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A centred icon, title and message: empty and error states, and screen introductions. */
export function EmptyState({
  title,
  message,
  icon,
  colour,
  isDestructive,
  artwork,
  isCompact,
  children,
  style,
}: Props) {
  return (
    <View style={[styles.container, style]}>
      {artwork || icon ? (
        <View style={styles.artwork}>
          {artwork ??
            (icon && (
              <IconTile
                icon={icon}
                colour={colour}
                isDestructive={isDestructive}
                size={isCompact ? 48 : 64}
              />
            ))}
        </View>
      ) : null}
      <AppText
        role="heading"
        variant={isCompact ? 'subheading' : 'headline'}
        isCentered
        style={styles.text}>
        {title}
      </AppText>
      {message ? (
        <AppText
          variant={isCompact ? 'callout' : 'body'}
          tone="secondary"
          isCentered
          style={styles.text}>
          {message}
        </AppText>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: 16,
  },
  artwork: {marginBottom: 8},
  text: {width: '100%', maxWidth: 310},
  actions: {minWidth: 220, maxWidth: '100%', gap: 6, marginTop: 14},
});
