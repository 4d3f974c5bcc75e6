import {ScrollView, StyleSheet} from 'react-native';
import {
  applyTemplate,
  COUNTER_TEMPLATES,
} from '../../../lib/Helpers/counterTemplateHelper';
import {SCREEN_MARGIN} from '../../../styles';
import {COUNTER_ICONS} from '../../../styles/counterIcons';
import {AppText, Chip} from '../../Controls';
import type {DraftFieldProps} from './useCounterForm';

export function TemplateChips({draft, onChange}: DraftFieldProps) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={styles.row}>
      <AppText variant="caption" tone="secondary">
        Start from
      </AppText>
      {COUNTER_TEMPLATES.map(template => (
        <Chip
          key={template.name}
          label={template.name}
          aria-label={`Start from ${template.name}`}
          icon={COUNTER_ICONS[template.icon]}
          isSmall
          onPress={() => onChange(applyTemplate(draft, template))}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: {flexGrow: 0, marginHorizontal: -SCREEN_MARGIN, marginVertical: -6},
  row: {alignItems: 'center', gap: 8, paddingHorizontal: SCREEN_MARGIN + 4},
});
