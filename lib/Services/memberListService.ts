import {subscribeToMembers} from '../Apis/counterApi';
import type {Membership} from '../Domain/documents';
import type {Unsubscribe} from '../Platform/system';
import type {AppContext} from './appContext';

export function watchMembers(
  {database}: AppContext,
  counterId: string,
  listener: (members: Membership[]) => void,
): Unsubscribe {
  return subscribeToMembers(database, counterId, listener);
}
