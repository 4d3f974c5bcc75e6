import {AppState, type AppStateStatus} from 'react-native';
import {lifecycle} from '../../../lib/Platform/Native/lifecycle';

const initialState = AppState.currentState;

afterEach(() => {
  AppState.currentState = initialState;
});

test.each([
  {state: 'background', expected: false},
  {state: 'active', expected: true},
  {state: 'inactive', expected: true},
  {state: 'unknown', expected: true},
  {state: null, expected: true},
])(
  'isForeground is $expected when currentState is $state',
  ({state, expected}) => {
    AppState.currentState = state as AppStateStatus;

    expect(lifecycle.isForeground()).toBe(expected);
  },
);
