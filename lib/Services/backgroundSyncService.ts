import type {Services} from './services';

export async function runBackgroundSync(_services: Services): Promise<void> {}
