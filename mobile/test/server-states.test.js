import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { restoreSession } from '@/domain/accounts/session';
import SignInScreen from '@/domain/accounts/SignInScreen';
import { startSessions } from '@/domain/accounts/start';
import BranchesScreen from '@/domain/branches/BranchesScreen';
import { reloadAfter } from '@/domain/live/reload';
import TransactionsScreen from '@/domain/transactions/TransactionsScreen';
import { useSession } from '@/lib/session';
import { MemoryApi } from './support/memory-api';
import { renderScreen } from './support/render';

let api;
beforeEach(() => {
  api = new MemoryApi();
});

const requestsFor = (call) => api.requests.filter(({ name }) => name === call);

test('a slow server shows a loading state, and then the figures', async () => {
  api.delayMs = 5000;
  renderScreen(BranchesScreen, { name: 'branches' });
  expect(screen.getAllByLabelText('Loading')).not.toHaveLength(0);
  expect(await screen.findByText('Quận 1')).toBeOnTheScreen();
  expect(screen.getAllByText(/^30,000,000\s₫$/)).toHaveLength(2);
});

test('a 500 offers a retry, which recovers', async () => {
  api.failWith = 500;
  renderScreen(TransactionsScreen, { name: 'transactions' });
  await screen.findByText('This could not be loaded');
  api.failWith = undefined;
  fireEvent.press(screen.getAllByText('Try again')[0]);
  expect(await screen.findByText('DH-1')).toBeOnTheScreen();
});

test('a list comes in pages of 50', async () => {
  renderScreen(TransactionsScreen, { name: 'transactions' });
  await screen.findByText('DH-1');
  const list = () => screen.UNSAFE_getAllByProps({ testID: 'list' })[0];
  expect(list().props.data).toHaveLength(50);
  act(() => void list().props.onEndReached());
  await waitFor(() => expect(list().props.data).toHaveLength(100));
});

test("a change reloads only what it concerns, and not as the person's activity", async () => {
  renderScreen(BranchesScreen, { name: 'branches' });
  await screen.findByText('Quận 1');
  act(() => reloadAfter('payments'));
  await waitFor(() =>
    expect(requestsFor('GET /dashboard')).toMatchObject([{ isBackground: false }, { isBackground: true }]),
  );
  expect(requestsFor('GET /branches')).toHaveLength(1);
});

test('a change that comes during a first load is not missed', async () => {
  api.delayMs = 3000;
  renderScreen(BranchesScreen, { name: 'branches' });
  act(() => reloadAfter('payments'));
  await waitFor(() => expect(requestsFor('GET /dashboard')).toHaveLength(2));
});

test('a 423 at sign-in says that the account is locked', async () => {
  api.failWith = 423;
  renderScreen(SignInScreen, { name: 'sign-in', user: null });
  fireEvent.changeText(screen.getByLabelText('Email'), 'admin@example.com');
  fireEvent.changeText(screen.getByLabelText('Password'), 'basil-ferry-48-monsoon');
  fireEvent(screen.getByLabelText('Password'), 'submitEditing');
  expect(await screen.findAllByText(/locked/i)).not.toHaveLength(0);
});

test('a 401 ends the session', async () => {
  startSessions();
  await restoreSession();
  api.failWith = 401;
  renderScreen(BranchesScreen, { name: 'branches' });
  await waitFor(() => expect(useSession.getState().user).toBeNull());
});
