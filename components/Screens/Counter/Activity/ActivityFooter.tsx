import {faClockRotateLeft} from '@fortawesome/free-solid-svg-icons/faClockRotateLeft';
import {faCloud} from '@fortawesome/free-solid-svg-icons/faCloud';
import {faCrown} from '@fortawesome/free-solid-svg-icons/faCrown';
import {useStore} from 'zustand';
import type {CounterInfo} from '../../../../lib/Domain/counter';
import {FREE_HISTORY_DAYS} from '../../../../lib/Domain/limits';
import type {ActivityFeed} from '../../../../lib/Services/activityFeedService';
import {showProPrompt} from '../../../../lib/Services/overlayService';
import {
  Button,
  Card,
  EmptyState,
  IconTile,
  ListRow,
  LoadingState,
  Notice,
} from '../../../Controls';
import {useIsOffline} from '../../../Hooks/storeHooks';
import {useAppContext} from '../../../Hooks/useAppContext';
import {useHistoryStart} from './useHistoryStart';

interface Props {
  counter: CounterInfo;
  feed: ActivityFeed;
  isEmpty: boolean;
}

/** What follows the last loaded entry: a loading, empty or failed state, or the free tier's limit. */
export function ActivityFooter({counter, feed, isEmpty}: Props) {
  const context = useAppContext();
  const isOffline = useIsOffline();
  const hasHiddenHistory = counter.createdAt < useHistoryStart();
  const {entries, hasMore, pageStatus} = useStore(feed.store);

  if (entries === null && isOffline) {
    return (
      <Card>
        <EmptyState
          isCompact
          icon={faCloud}
          colour="slate"
          title="Activity needs a connection"
          message="It appears here once you're back online."
        />
      </Card>
    );
  }
  if (entries === null || pageStatus === 'loading') {
    return <LoadingState label="Loading activity…" />;
  }
  if (pageStatus === 'failed') {
    return (
      <Notice
        tone="warning"
        message="Couldn't load earlier activity. Check your connection."
        actions={[{label: 'Try again', onPress: feed.loadNextPage}]}
      />
    );
  }
  if (hasMore) {
    return (
      <Button label="Show earlier" variant="text" onPress={feed.loadNextPage} />
    );
  }
  return (
    <Card>
      {isEmpty && (
        <EmptyState
          isCompact
          icon={faClockRotateLeft}
          colour={counter.colour}
          title={hasHiddenHistory ? 'No recent changes' : 'No changes yet'}
          message="You'll see who changed what, and when."
        />
      )}
      {hasHiddenHistory && (
        <ListRow
          leading={<IconTile icon={faCrown} colour="amber" />}
          label="See the full history with Pro"
          subtitle={`The free plan shows the last ${FREE_HISTORY_DAYS} days`}
          isStrong
          onPress={() => showProPrompt(context, 'history')}
        />
      )}
    </Card>
  );
}
