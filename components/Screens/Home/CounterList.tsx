import {faMagnifyingGlass} from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import {useScrollToTop} from '@react-navigation/native';
import {useMemo, useRef, useState} from 'react';
import {LayoutAnimation, StyleSheet, View, type FlatList} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {useStore} from 'zustand';
import {
  createHomeSections,
  findNextCountdown,
  listHomeItems,
  searchSections,
  type HomeItem,
} from '../../../lib/Helpers/homeListHelper';
import {formatNumber} from '../../../lib/Helpers/numberHelper';
import {toggleSection} from '../../../lib/Services/groupService';
import type {CounterEntry} from '../../../lib/Stores/counterStore';
import {
  CARD_PADDING,
  SCREEN_MARGIN,
  SECTION_GAP,
  TRANSITION_MS,
} from '../../../styles';
import {
  AppText,
  CardSegment,
  EmptyState,
  RowList,
  SearchField,
  SectionHeader,
} from '../../Controls';
import {useGroups, useLocale} from '../../Hooks/storeHooks';
import {useAppContext} from '../../Hooks/useAppContext';
import {useNow} from '../../Hooks/useNow';
import {HomeRow} from './HomeRow';
import {NextUpCard} from './NextUpCard';
import {RecoveryCodeCard} from './RecoveryCodeCard';
import {RowSheets, type RowSheet} from './RowSheets';

interface Props {
  entries: CounterEntry[];
}

/** About one screenful of rows. */
const MIN_SEARCHABLE_COUNT = 8;

export function CounterList({entries}: Props) {
  const context = useAppContext();
  const locale = useLocale();
  const groups = useGroups();
  const nowMs = useNow();
  const isMotionReduced = useReducedMotion();
  const collapsedIds = useStore(
    context.stores.preferences,
    state => state.collapsedSectionIds,
  );
  const [query, setQuery] = useState('');
  const [sheet, setSheet] = useState<RowSheet | null>(null);
  const listRef = useRef<FlatList<HomeItem>>(null);
  useScrollToTop(listRef);

  const isSearching = query.trim() !== '';
  const sections = useMemo(
    () => createHomeSections(entries, groups, nowMs),
    [entries, groups, nowMs],
  );
  const nextCountdown = useMemo(
    () => findNextCountdown(entries, nowMs),
    [entries, nowMs],
  );
  const items = useMemo(
    () =>
      isSearching
        ? listHomeItems(searchSections(sections, query), [])
        : listHomeItems(sections, collapsedIds),
    [sections, collapsedIds, isSearching, query],
  );

  function handleToggle(sectionId: string) {
    if (!isMotionReduced) {
      LayoutAnimation.configureNext(
        LayoutAnimation.create(TRANSITION_MS, 'easeInEaseOut', 'opacity'),
      );
    }
    toggleSection(context, sectionId);
  }

  function renderItem({item}: {item: HomeItem}) {
    switch (item.kind) {
      case 'header':
        return (
          <View style={styles.sectionHeader}>
            <SectionHeader
              title={item.section.name}
              detail={formatNumber(item.section.entries.length, locale)}
              isCollapsed={item.isCollapsed}
              onToggle={
                isSearching ? undefined : () => handleToggle(item.section.id)
              }
            />
          </View>
        );
      case 'empty_group':
        return (
          <CardSegment isFirst isLast>
            <AppText
              variant="callout"
              tone="secondary"
              style={styles.emptyGroup}>
              Touch and hold a counter to move it here.
            </AppText>
          </CardSegment>
        );
      case 'counter':
        return (
          <HomeRow
            entry={item.entry}
            isFirst={item.isFirst}
            isLast={item.isLast}
            onOpenSheet={setSheet}
          />
        );
    }
  }

  return (
    <>
      <RowList
        ref={listRef}
        data={items}
        renderItem={renderItem}
        keyExtractor={item => item.key}
        ListHeaderComponent={
          <View style={styles.header}>
            {(entries.length >= MIN_SEARCHABLE_COUNT || query !== '') && (
              <SearchField
                label="Search counters"
                value={query}
                onChangeText={setQuery}
              />
            )}
            {nextCountdown && !isSearching && (
              <NextUpCard countdown={nextCountdown} />
            )}
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            icon={faMagnifyingGlass}
            title="No matches"
            message="Try another counter or group name."
            isCompact
            style={styles.noMatches}
          />
        }
        ListFooterComponent={
          <View style={styles.footer}>
            {!isSearching && <RecoveryCodeCard />}
          </View>
        }
      />
      <RowSheets sheet={sheet} entries={entries} onChange={setSheet} />
    </>
  );
}

const styles = StyleSheet.create({
  header: {gap: SECTION_GAP, paddingHorizontal: SCREEN_MARGIN, paddingTop: 2},
  sectionHeader: {paddingHorizontal: SCREEN_MARGIN, paddingTop: 4},
  emptyGroup: {padding: CARD_PADDING},
  noMatches: {paddingTop: 48},
  footer: {padding: SCREEN_MARGIN},
});
