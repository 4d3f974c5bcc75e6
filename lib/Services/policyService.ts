import type {AppContext} from './appContext';
import {runWithFailureToast} from './overlayService';

export async function openPolicy(
  context: AppContext,
  policy: 'privacy' | 'terms',
): Promise<void> {
  const {config, links} = context.services;
  const url = `${config.linkOrigin}/${policy}`;
  await runWithFailureToast(
    context,
    `No browser found. Read it at ${url}`,
    () => links.openUrl(url),
  );
}
