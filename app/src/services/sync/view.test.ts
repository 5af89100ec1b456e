import { Customer, groupedBy, RowSet } from '@pilotlight/domain';
import { View } from './view';

function viewOfCustomers() {
  const [view, confirmed] = [new View(), new RowSet()];
  function receive(id: string, name: string) {
    confirmed.put(Customer, { id, name } as Customer);
    view.rebuild(confirmed, [Customer], () => {});
  }
  receive('1', 'Ada');
  return { view, receive };
}

test('a reader keeps its answer until a change alters it', () => {
  const { view, receive } = viewOfCustomers();
  const read = view.watch(rows =>
    rows.all(Customer).filter(({ name }) => name.startsWith('A')),
  );
  const first = read();
  receive('2', 'Bo');
  expect(read()).toBe(first);
  receive('1', 'Ada Lee');
  expect(read()).toEqual([{ id: '1', name: 'Ada Lee' }]);
});

test('a change inside a map or a set is a change', () => {
  const { view, receive } = viewOfCustomers();
  const readers = [
    view.watch(rows => groupedBy(rows.all(Customer), ({ name }) => name)),
    view.watch(rows => new Set(rows.all(Customer).map(({ name }) => name))),
  ];
  const names = () => readers.flatMap(read => [...read().keys()]);
  expect(names()).toEqual(['Ada', 'Ada']);
  receive('1', 'Bo');
  expect(names()).toEqual(['Bo', 'Bo']);
});
