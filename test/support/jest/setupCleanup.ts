import {setTimeout as sleep} from 'node:timers/promises';
import {beginTestScope, endFileScope, endTestScope} from '../cleanup';

// A file's imports can block the event loop for longer than the emulators' keep-alive
// timeout. Yielding lets fetch discard the closed sockets of the previous file.
beforeAll(() => sleep(50));
beforeEach(beginTestScope);
afterEach(endTestScope);
afterAll(endFileScope);
