/** Settings that Node processes read from the environment. */
import {getEmulatorUrls, getPorts, LOOPBACK_HOST} from './addresses';

export const portOffset = Number(process.env.COUNTALONG_PORT_OFFSET ?? 0);
export const ports = getPorts(portOffset);
export const emulatorUrls = getEmulatorUrls(LOOPBACK_HOST, portOffset);
