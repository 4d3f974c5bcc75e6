import type {Database} from '../Apis/liveData';
import type {Stores} from '../Stores/stores';
import type {Services} from './services';
import type {TaskQueue} from './taskQueue';
import type {Ticker} from './ticker';

/** One running app. Every workflow takes it as its first parameter. */
export interface AppContext {
  services: Services;
  stores: Stores;
  database: Database;
  ticker: Ticker;
  /** Serializes scheduling and showing, which share the delivery record. */
  enqueueNotificationTask: TaskQueue;
}
