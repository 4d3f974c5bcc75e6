/** The iOS bundle ID and the Android package name. */
export const APPLICATION_ID = 'com.countalong.app';

/** The lifetime unlock, a non-consumable product in both stores. */
export const PRO_PRODUCT_ID = `${APPLICATION_ID}.pro`;
