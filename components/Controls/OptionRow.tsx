import {faCheck} from '@fortawesome/free-solid-svg-icons/faCheck';
import {StyleSheet, View} from 'react-native';
import {createThemedStyles, RADII, useTheme} from '../../styles';
import {Icon, type IconDefinition} from './Icon';
import {ListRow} from './ListRow';

interface Props {
  label: string;
  subtitle?: string;
  icon?: IconDefinition;
  role?: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress(): void;
}

export function OptionRow({role = 'radio', isSelected, ...rowProps}: Props) {
  const styles = useStyles();
  const {colours} = useTheme();
  const mark =
    role === 'checkbox' ? (
      <View style={[styles.checkbox, isSelected && styles.checked]}>
        {isSelected && (
          <Icon icon={faCheck} size={12} color={colours.onPrimary} />
        )}
      </View>
    ) : (
      isSelected && <Icon icon={faCheck} size={16} />
    );
  return (
    <ListRow
      {...rowProps}
      role={role}
      aria-checked={isSelected}
      hasChevron={false}
      trailing={mark}
    />
  );
}

const useStyles = createThemedStyles(({colours}) =>
  StyleSheet.create({
    checkbox: {
      width: 24,
      height: 24,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADII.pill,
      borderWidth: 1.5,
      borderColor: colours.textSecondary,
    },
    checked: {borderColor: colours.primary, backgroundColor: colours.primary},
  }),
);
