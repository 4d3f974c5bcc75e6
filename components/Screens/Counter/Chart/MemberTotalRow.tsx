import {StyleSheet, View} from 'react-native';
import type {ColourName} from '../../../../lib/Domain/appearance';
import type {Membership} from '../../../../lib/Domain/documents';
import {formatSignedNumber} from '../../../../lib/Helpers/numberHelper';
import {CARD_PADDING, useAccentColours} from '../../../../styles';
import {AppText, Avatar, ProgressBar} from '../../../Controls';
import {useLocale} from '../../../Hooks/storeHooks';

interface Props {
  member: Membership;
  label: string;
  sum: number;
  /** `sum` relative to the largest, 0 to 1. */
  share: number;
  colour: ColourName;
}

export function MemberTotalRow({member, label, sum, share, colour}: Props) {
  const {accent, tint} = useAccentColours(colour);
  const sumText = formatSignedNumber(sum, useLocale());
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}, ${sumText}`}
      style={styles.row}>
      <Avatar id={member.deviceId} name={member.displayName} />
      <View style={styles.content}>
        <View style={styles.texts}>
          <AppText style={styles.name}>{label}</AppText>
          <AppText variant="bodyStrong">{sumText}</AppText>
        </View>
        <ProgressBar
          label="Compared with the largest total"
          progress={share}
          color={accent}
          trackColor={tint}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: CARD_PADDING,
  },
  content: {flex: 1, gap: 6},
  texts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  name: {flexShrink: 1},
});
