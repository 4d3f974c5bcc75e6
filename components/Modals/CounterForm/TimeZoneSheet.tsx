import {faEarthAmericas} from '@fortawesome/free-solid-svg-icons/faEarthAmericas';
import {useDeferredValue, useMemo, useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {
  formatZoneOffset,
  searchTimeZones,
  suggestTimeZones,
} from '../../../lib/Helpers/timeZoneHelper';
import {SCREEN_MARGIN, SECTION_GAP} from '../../../styles';
import {Card, EmptyState, OptionRow, SearchField, Sheet} from '../../Controls';
import {useLocale} from '../../Hooks/storeHooks';

interface Props {
  value: string;
  /** Instant at which the zones' offsets are shown. */
  eventMs: number;
  onSelect(timeZone: string): void;
  onClose(): void;
}

/** Open while mounted. */
export function TimeZoneSheet({value, eventMs, onSelect, onClose}: Props) {
  const phoneZone = useLocale().timeZone;
  const [query, setQuery] = useState('');
  const searchedQuery = useDeferredValue(query.trim());
  const options = useMemo(
    () =>
      searchedQuery === ''
        ? suggestTimeZones([phoneZone, value])
        : searchTimeZones(searchedQuery),
    [searchedQuery, phoneZone, value],
  );
  return (
    <Sheet isVisible title="Time zone" isScrollable={false} onClose={onClose}>
      <View style={styles.search}>
        <SearchField
          label="Search by city or country"
          placeholder="City or country"
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}>
        {options.length === 0 ? (
          <EmptyState
            isCompact
            icon={faEarthAmericas}
            title="No place found"
            message="Try the country, or a large city nearby."
          />
        ) : (
          <Card>
            {options.map(({timeZone, city, description}) => (
              <OptionRow
                key={timeZone}
                label={city}
                subtitle={[
                  formatZoneOffset(timeZone, eventMs),
                  timeZone === phoneZone ? 'Your time zone' : description,
                ]
                  .filter(Boolean)
                  .join(' · ')}
                isSelected={timeZone === value}
                onPress={() => {
                  onClose();
                  onSelect(timeZone);
                }}
              />
            ))}
          </Card>
        )}
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: {paddingHorizontal: SCREEN_MARGIN, paddingBottom: SECTION_GAP},
  list: {paddingHorizontal: SCREEN_MARGIN},
});
