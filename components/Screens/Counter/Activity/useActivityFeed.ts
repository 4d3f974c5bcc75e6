import {useEffect, useMemo} from 'react';
import {
  createActivityFeed,
  type ActivityFeed,
} from '../../../../lib/Services/activityFeedService';
import {useIsSignedIn} from '../../../Hooks/storeHooks';
import {useAppContext} from '../../../Hooks/useAppContext';
import {useHistoryStart} from './useHistoryStart';

/** Returns a feed that stays live while the calling component is mounted. */
export function useActivityFeed(counterId: string): ActivityFeed {
  const context = useAppContext();
  const isSignedIn = useIsSignedIn();
  const historyStart = useHistoryStart();
  const feed = useMemo(
    () => createActivityFeed(context, counterId),
    [context, counterId],
  );
  useEffect(
    () => (isSignedIn ? feed.subscribe(historyStart) : undefined),
    [feed, isSignedIn, historyStart],
  );
  return feed;
}
