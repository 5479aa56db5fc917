import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FilterBar } from '@/components';
import { navigationRef } from '@/lib/address';
import { http } from '@/lib/api/client';
import { renderScreen } from './support/render';

http.defaults.adapter = async (config) => ({ status: 200, data: { items: [], nextCursor: null }, config });

const Filters = () => <FilterBar search="Search" filters={[{ kind: 'period' }, { kind: 'amount' }]} />;
const address = () => navigationRef.getCurrentRoute().params;

test('a search reaches the address, beside the filters already there, and leaves it when cleared', async () => {
  renderScreen(Filters, { params: { min: '5000' } });
  fireEvent.changeText(screen.getByLabelText('Search'), 'DH-12');
  await waitFor(() => expect(address()).toEqual({ min: '5000', q: 'DH-12' }), { timeout: 10_000 });
  fireEvent.press(screen.getByLabelText('Clear search'));
  await waitFor(() => expect(address()).toEqual({ min: '5000' }), { timeout: 10_000 });
});

test.each([
  ['reversed', '2026-03-05', '2026-03-01'],
  ['too long', '2024-01-01', '2026-03-01'],
  ['not in the calendar', '2026-02-01', '2026-02-30'],
])('a period that is %s counts as none', async (_, from, to) => {
  renderScreen(Filters, { params: { from, to } });
  expect(await screen.findByText('Any time')).toBeOnTheScreen();
});
