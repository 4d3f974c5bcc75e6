import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import type {CounterType} from '../../../../lib/Domain/counter';
import type {ActivityEntry} from '../../../../lib/Domain/documents';
import {
  describeAction,
  formatEntryCaption,
  getActorName,
} from '../../../../lib/Helpers/activityTextHelper';
import {formatNumber} from '../../../../lib/Helpers/numberHelper';
import {CARD_PADDING} from '../../../../styles';
import {AppText, Avatar} from '../../../Controls';
import {useDeviceId, useLocale} from '../../../Hooks/storeHooks';
import {useNow} from '../../../Hooks/useNow';

interface Props {
  entry: ActivityEntry;
  nameTag: string | undefined;
  counterType: CounterType;
}

export const ActivityRow = memo(function ActivityRowView({
  entry,
  nameTag,
  counterType,
}: Props) {
  const locale = useLocale();
  const nowMs = useNow();
  const isOwn = entry.deviceId === useDeviceId();
  const actor = isOwn ? 'You' : [getActorName(entry), nameTag].join(' ').trim();
  const action = describeAction(entry, {counterType, isOwn, nowMs, locale});
  const caption = formatEntryCaption(entry, nowMs, locale);
  const values =
    entry.oldValue === null || entry.newValue === null
      ? null
      : [entry.oldValue, entry.newValue].map(value =>
          formatNumber(value, locale),
        );
  const spokenValues = values && `from ${values.join(' to ')}`;

  return (
    <View
      accessible
      role="group"
      aria-label={[`${actor} ${action}`, spokenValues, caption]
        .filter(Boolean)
        .join(', ')}
      testID="activity-entry"
      style={styles.row}>
      <Avatar id={entry.deviceId} name={entry.displayName} />
      <View style={styles.texts}>
        <View style={styles.shrinking}>
          <AppText>
            <AppText variant="bodyStrong">{actor}</AppText> {action}
          </AppText>
          <AppText variant="caption" tone="secondary">
            {caption}
          </AppText>
        </View>
        {values && (
          <AppText variant="label" tone="secondary" style={styles.values}>
            {values.join(' → ')}
          </AppText>
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: CARD_PADDING,
    paddingVertical: 9,
  },
  // The values wrap below the sentence when the two do not fit on one line.
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
  shrinking: {flexShrink: 1},
  values: {flexShrink: 1, fontVariant: ['tabular-nums']},
});
