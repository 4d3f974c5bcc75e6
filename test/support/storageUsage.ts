import type {TestPhone} from './testPhone';

/** Returns the length of all the values that `phone` persists during `action`. */
export async function countPersistedBytes(
  {storage}: TestPhone,
  action: () => Promise<unknown>,
): Promise<number> {
  const {setItem} = storage;
  let byteCount = 0;
  storage.setItem = (key, value) => {
    byteCount += Buffer.byteLength(value);
    return setItem.call(storage, key, value);
  };
  await action();
  storage.setItem = setItem;
  return byteCount;
}
