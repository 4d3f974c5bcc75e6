import {beginTestScope, endFileScope, endTestScope} from '../cleanup';

beforeEach(beginTestScope);
afterEach(endTestScope);
afterAll(endFileScope);
