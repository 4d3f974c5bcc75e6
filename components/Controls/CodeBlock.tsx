import {faCopy} from '@fortawesome/free-solid-svg-icons/faCopy';
import {StyleSheet, View} from 'react-native';
import {
  CARD_PADDING,
  createThemedStyles,
  MONOSPACE_FONT_FAMILY,
  RADII,
} from '../../styles';
import {AppText} from './AppText';
import {Button} from './Button';

interface Props {
  label: string;
  text: string;
  /** Names the copy button for screen readers. */
  copyLabel: string;
  onCopy(): void;
}

export function CodeBlock({label, text, copyLabel, onCopy}: Props) {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <View style={styles.header}>
        <AppText variant="captionStrong" tone="secondary" style={styles.label}>
          {label}
        </AppText>
        <Button
          label="Copy"
          aria-label={copyLabel}
          icon={faCopy}
          variant="text"
          isCompact
          onPress={onCopy}
        />
      </View>
      <AppText selectable variant="caption" style={styles.code}>
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles(({colours}) =>
  StyleSheet.create({
    card: {
      paddingTop: 2,
      paddingBottom: CARD_PADDING,
      borderRadius: RADII.card,
      backgroundColor: colours.surface,
    },
    header: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: CARD_PADDING,
    },
    label: {flex: 1},
    code: {
      paddingHorizontal: CARD_PADDING,
      fontFamily: MONOSPACE_FONT_FAMILY,
      lineHeight: 20,
    },
  }),
);
