import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {formatRelativeDate} from '../../../../lib/Helpers/dateTimeHelper';
import {SCREEN_MARGIN} from '../../../../styles';
import {SectionHeader} from '../../../Controls';
import {useLocale} from '../../../Hooks/storeHooks';
import {useNow} from '../../../Hooks/useNow';

interface Props {
  date: string;
}

export const DayHeading = memo(function DayHeadingView({date}: Props) {
  const title = formatRelativeDate(date, useNow(), useLocale());
  return (
    <View style={styles.heading}>
      <SectionHeader title={title} />
    </View>
  );
});

const styles = StyleSheet.create({
  heading: {paddingHorizontal: SCREEN_MARGIN, paddingTop: 8},
});
