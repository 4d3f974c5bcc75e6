import {createStore} from 'zustand/vanilla';
import {superviseTask} from '../../lib/Services/taskSupervisor';

function startSupervisor(initialId: string | null) {
  const store = createStore(() => ({id: initialId}));
  const events: string[] = [];
  const stopSupervisor = superviseTask(
    [store],
    () => (store.getState().id === null ? null : {...store.getState()}),
    ({id}) => {
      events.push(`start ${id}`);
      return () => events.push(`stop ${id}`);
    },
  );
  return {store, events, stopSupervisor};
}

test('keeps the task running while its input is shallowly equal', () => {
  const {store, events} = startSupervisor('a');

  store.setState({id: 'a'});

  expect(events).toEqual(['start a']);
});

test('stops the task before it starts one for a new input', () => {
  const {store, events} = startSupervisor('a');

  store.setState({id: 'b'});

  expect(events).toEqual(['start a', 'stop a', 'start b']);
});

test('runs no task while the input is null', () => {
  const {store, events} = startSupervisor(null);

  store.setState({id: 'a'});
  store.setState({id: null});

  expect(events).toEqual(['start a', 'stop a']);
});

test('ignores the stores once stopped', () => {
  const {store, events, stopSupervisor} = startSupervisor('a');

  stopSupervisor();
  store.setState({id: 'b'});

  expect(events).toEqual(['start a', 'stop a']);
});
