import type {AppContext} from './appContext';
import {showToast} from './overlayService';

export async function openPolicy(
  context: AppContext,
  policy: 'privacy' | 'terms',
): Promise<void> {
  const {config, links} = context.services;
  const url = `${config.linkOrigin}/${policy}`;
  try {
    await links.openUrl(url);
  } catch {
    showToast(context, {
      message: `No browser found. Read it at ${url}`,
      tone: 'warning',
    });
  }
}
