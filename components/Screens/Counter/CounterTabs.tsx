import {FlashList, type FlashListRef} from '@shopify/flash-list';
import {useMemo, useRef, useState, type ReactElement} from 'react';
import {
  StyleSheet,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useStore} from 'zustand';
import type {CounterInfo} from '../../../lib/Domain/counter';
import {
  listActivityItems,
  type ActivityItem,
} from '../../../lib/Helpers/activityListHelper';
import {formatNumber} from '../../../lib/Helpers/numberHelper';
import {SCREEN_MARGIN, SECTION_GAP} from '../../../styles';
import {SegmentedControl} from '../../Controls';
import {useLocale} from '../../Hooks/storeHooks';
import {ActivityFooter} from './Activity/ActivityFooter';
import {ActivityListItem} from './Activity/ActivityListItem';
import {useActivityFeed} from './Activity/useActivityFeed';
import {MemberList} from './Members/MemberList';

type TabName = 'activity' | 'members';

interface Props {
  counter: CounterInfo;
  /** Scrolls above the tabs. New activity does not re-render it. */
  header: ReactElement;
}

/** The screen's one scrolling list: `header`, then the Activity or Members tab. */
export function CounterTabs({counter, header}: Props) {
  const locale = useLocale();
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlashListRef<ActivityItem>>(null);
  const [tab, setTab] = useState<TabName>('activity');
  const [isPastHeader, setIsPastHeader] = useState(false);
  const feed = useActivityFeed(counter.id);
  const entries = useStore(feed.store, state => state.entries);
  const isActivity = tab === 'activity';
  const items = useMemo(
    () =>
      isActivity && entries ? listActivityItems(entries, locale.timeZone) : [],
    [isActivity, entries, locale.timeZone],
  );
  const memberCount = formatNumber(counter.memberCount, locale);

  function handleScroll(event: NativeSyntheticEvent<NativeScrollEvent>) {
    const headerHeight = listRef.current?.getFirstItemOffset() ?? 0;
    setIsPastHeader(event.nativeEvent.contentOffset.y > headerHeight);
  }

  return (
    <FlashList
      ref={listRef}
      testID="counter-list"
      data={items}
      keyExtractor={item => item.key}
      getItemType={item => item.kind}
      renderItem={({item}) => (
        <ActivityListItem item={item} counterType={counter.type} />
      )}
      // Anchoring to a row while the header is in view would move + and − on every tap.
      maintainVisibleContentPosition={{disabled: !isPastHeader}}
      onScroll={handleScroll}
      onEndReached={isActivity ? feed.loadNextPage : undefined}
      onEndReachedThreshold={0.5}
      contentContainerStyle={{paddingBottom: insets.bottom + SCREEN_MARGIN}}
      ListHeaderComponent={
        <>
          {header}
          <View style={styles.section}>
            <SegmentedControl<TabName>
              label="Counter details"
              options={[
                {value: 'activity', label: 'Activity'},
                {value: 'members', label: `Members · ${memberCount}`},
              ]}
              value={tab}
              onChange={setTab}
            />
          </View>
        </>
      }
      ListFooterComponent={
        <View style={styles.section}>
          {isActivity ? (
            <ActivityFooter
              counter={counter}
              feed={feed}
              isEmpty={items.length === 0}
            />
          ) : (
            <MemberList counterId={counter.id} />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  section: {
    gap: SECTION_GAP,
    paddingTop: SECTION_GAP,
    paddingHorizontal: SCREEN_MARGIN,
  },
});
