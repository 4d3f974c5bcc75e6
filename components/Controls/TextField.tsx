import {useLayoutEffect, useState, type ReactNode, type Ref} from 'react';
import {
  StyleSheet,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';
import {countCodePoints, normalizeName} from '../../lib/Domain/names';
import {
  CARD_PADDING,
  createThemedStyles,
  MAX_BODY_FONT_SCALE,
  RADII,
  useTheme,
} from '../../styles';
import {AppText} from './AppText';
import {FieldError} from './FieldError';
import {Icon, type IconDefinition} from './Icon';

interface Props extends TextInputProps {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  value: string;
  onChangeText(text: string): void;
  hint?: string;
  error?: string | null;
  /** Shows a counter. Longer text is kept, so that the form can refuse it with a message. */
  maxCodePoints?: number;
  icon?: IconDefinition;
  trailing?: ReactNode;
  containerStyle?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  value,
  onChangeText,
  hint,
  error,
  maxCodePoints,
  icon,
  trailing,
  containerStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: Props) {
  const styles = useStyles();
  const {colours, isDark} = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  // Inside a Portal, `value` arrives one commit late, which would move the
  // cursor. `typedText` covers that commit.
  const [typedText, setTypedText] = useState<string | null>(null);
  useLayoutEffect(() => setTypedText(null), [typedText]);
  const length = countCodePoints(normalizeName(value));

  return (
    <View style={[styles.container, containerStyle]}>
      {!isLabelHidden && <AppText variant="label">{label}</AppText>}
      <View
        style={[
          styles.box,
          isFocused && styles.focused,
          error ? styles.invalid : null,
        ]}>
        {icon && <Icon icon={icon} size={16} color={colours.textSecondary} />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colours.textSecondary}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={MAX_BODY_FONT_SCALE}
          {...inputProps}
          value={typedText ?? value}
          onChangeText={text => {
            setTypedText(text);
            onChangeText(text);
          }}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, style]}
        />
        {maxCodePoints !== undefined && length > 0 && (
          <AppText
            variant="caption"
            tone={length > maxCodePoints ? 'danger' : 'secondary'}>
            {`${length}/${maxCodePoints}`}
          </AppText>
        )}
        {trailing}
      </View>
      {error ? <FieldError message={error} /> : null}
      {hint && !error ? (
        <AppText variant="caption" tone="secondary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({colours}) =>
  StyleSheet.create({
    container: {gap: 7},
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 10,
      paddingHorizontal: CARD_PADDING,
      borderRadius: RADII.field,
      borderWidth: 1.5,
      borderColor: colours.fieldBorder,
      backgroundColor: colours.surface,
    },
    focused: {borderColor: colours.primary},
    invalid: {borderColor: colours.danger},
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: 49,
      paddingHorizontal: 0,
      paddingVertical: 12,
      fontSize: 17,
      color: colours.text,
      outlineStyle: 'solid',
      outlineWidth: 0,
    },
  }),
);
