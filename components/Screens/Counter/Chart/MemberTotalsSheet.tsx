import {useCallback, useState, type ReactNode} from 'react';
import type {TimeRange} from '../../../../lib/Domain/chartBuckets';
import type {UpDownInfo} from '../../../../lib/Domain/counter';
import {
  formatMemberName,
  getNameTags,
} from '../../../../lib/Helpers/memberHelper';
import {formatNumber} from '../../../../lib/Helpers/numberHelper';
import type {TotalsReader} from '../../../../lib/Services/activityTotalsService';
import {Button, Card, Section, Sheet} from '../../../Controls';
import {useDeviceId, useLocale} from '../../../Hooks/storeHooks';
import {useMembers} from '../../../Hooks/useMembers';
import {MemberTotalRow} from './MemberTotalRow';
import {TotalsPlaceholder} from './TotalsPlaceholder';
import {useTotals} from './useTotals';

interface Props {
  counter: UpDownInfo;
  reader: TotalsReader;
  buckets: TimeRange[];
  version: number | undefined;
  periodControl: ReactNode;
  onClose(): void;
}

/** Each member costs a query per refresh, so large counters load in pages. */
const MEMBER_PAGE_SIZE = 25;

export function MemberTotalsSheet({
  counter,
  reader,
  buckets,
  version,
  periodControl,
  onClose,
}: Props) {
  const locale = useLocale();
  const deviceId = useDeviceId();
  const members = useMembers(counter.id);
  const [memberLimit, setMemberLimit] = useState(MEMBER_PAGE_SIZE);
  const state = useTotals(
    useCallback(
      async () =>
        members &&
        reader.fetchMemberTotals(buckets, members.slice(0, memberLimit)),
      [reader, buckets, members, memberLimit],
    ),
    version,
  );
  const nameTags = getNameTags(members ?? []);
  const totals = state.totals ?? [];
  const largestSum = Math.max(1, ...totals.map(({sum}) => sum));
  const hasMore = counter.memberCount > memberLimit;
  const footnote = hasMore
    ? `The first ${formatNumber(memberLimit, locale)} of ${formatNumber(counter.memberCount, locale)} members to join.`
    : 'What each member added, less what they took away.';

  return (
    <Sheet isVisible title="Totals per member" onClose={onClose}>
      {periodControl}
      {state.totals ? (
        <Section footnote={footnote}>
          {totals.map(({member, sum}) => (
            <MemberTotalRow
              key={member.deviceId}
              member={member}
              label={formatMemberName(member, deviceId, nameTags)}
              sum={sum}
              share={Math.max(0, sum) / largestSum}
              colour={counter.colour}
            />
          ))}
        </Section>
      ) : (
        <Card isPadded>
          <TotalsPlaceholder state={state} />
        </Card>
      )}
      {state.totals && hasMore && (
        <Button
          label="Include more members"
          variant="text"
          onPress={() => setMemberLimit(memberLimit + MEMBER_PAGE_SIZE)}
        />
      )}
    </Sheet>
  );
}
