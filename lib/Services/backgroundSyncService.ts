import {createAppContext, startHeadlessApp} from './appService';
import {refreshInBackground} from './backgroundRefreshService';
import type {Services} from './services';

/** Android's headless task: refreshes notifications and widgets while no screen exists. */
export async function runBackgroundSync(services: Services): Promise<void> {
  const context = createAppContext(services);
  const stopApp = startHeadlessApp(context);
  // An app that opens meanwhile has its own context, and two must not write the same storage.
  const unsubscribe = services.lifecycle.subscribe(
    isForeground => isForeground && stopApp(),
  );
  try {
    await refreshInBackground(context);
  } finally {
    unsubscribe();
    stopApp();
  }
}
