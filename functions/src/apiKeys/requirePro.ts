import type {Device} from '../../../lib/Domain/documents';
import {RequestError} from '../core/errors';

export function requirePro({isPro}: Device): void {
  if (!isPro) {
    throw new RequestError('pro_required', 'the API requires Countalong Pro');
  }
}
