import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useMemo} from 'react';
import {
  createActivityFeed,
  type ActivityFeed,
} from '../../../../lib/Services/activityFeedService';
import {useIsSignedIn} from '../../../Hooks/storeHooks';
import {useAppContext} from '../../../Hooks/useAppContext';
import {useHistoryStart} from './useHistoryStart';

/** Returns a feed that is live while its screen is focused, since every entry is a billed read. */
export function useActivityFeed(counterId: string): ActivityFeed {
  const context = useAppContext();
  const isSignedIn = useIsSignedIn();
  const historyStart = useHistoryStart();
  const feed = useMemo(
    () => createActivityFeed(context, counterId),
    [context, counterId],
  );
  useFocusEffect(
    useCallback(
      () => (isSignedIn ? feed.subscribe(historyStart) : undefined),
      [feed, isSignedIn, historyStart],
    ),
  );
  return feed;
}
