import {useEffect, useState} from 'react';
import type {Membership} from '../../lib/Domain/documents';
import {watchMembers} from '../../lib/Services/memberService';
import {useIsSignedIn} from './storeHooks';
import {useAppContext} from './useAppContext';

/** Returns the live members in joining order, at most `maxCount`, or null until it has loaded. */
export function useMembers(
  counterId: string,
  maxCount?: number,
): Membership[] | null {
  const context = useAppContext();
  const isSignedIn = useIsSignedIn();
  const [loaded, setLoaded] = useState<{
    counterId: string;
    members: Membership[];
  }>();

  useEffect(
    () =>
      isSignedIn
        ? watchMembers(
            context,
            counterId,
            members => setLoaded({counterId, members}),
            maxCount,
          )
        : undefined,
    [context, counterId, maxCount, isSignedIn],
  );
  return loaded?.counterId === counterId ? loaded.members : null;
}
