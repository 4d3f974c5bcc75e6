import {assertConsoleIsClean} from '../consoleGuard';

afterEach(assertConsoleIsClean);
