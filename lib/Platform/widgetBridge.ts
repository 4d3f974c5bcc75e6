/** Hands data to the home screen widgets and shortcuts, which run without JavaScript. */
export interface WidgetBridge {
  publishSnapshot(snapshotJson: string): Promise<void>;
  /** Replaces counters of the last snapshot with those in a JSON array, and writes only them. */
  publishCounters(countersJson: string): Promise<void>;
  /** Stores the phone's API key in secure storage that the widgets can read. */
  setApiKey(apiKey: string): Promise<void>;
  /** Counts the widget taps and shortcut changes that the API has not acknowledged. */
  countPendingChanges(): Promise<number>;
  /** Removes the key, the snapshot and unsent widget taps. */
  clearWidgetData(): Promise<void>;
}
