import { MINUTE_MS } from '@merchant-payments/core';
import {
  device,
  fire,
  kill,
  launch,
  newDevice,
  platform,
  pressHardwareBack,
  resize,
  screen,
  setConnected,
  spendInBackground,
  until,
} from './support/device';

const { bank, createMerchant, line, PASSWORD, sandbox, sendPdf } = global.outside;

const isIos = platform() === 'ios';
const SEARCH_BOX = /^Order, /;
const UPRIGHT_TABLET = { width: 744, height: 1133 };
const TABLET_ON_ITS_SIDE = { width: 1133, height: 744 };

const see = (words) => until(() => screen().getAllByText(words).at(-1));
const shows = (words) => screen().queryAllByText(words).length > 0;
const seeNo = (words) => until(() => expect(shows(words)).toBe(false));
const field = (label) => until(() => screen().getByLabelText(label));
const type = async (label, text) => fire(await field(label), 'changeText', text);
const tap = async (words) => fire(await see(words), 'press');
const detailPage = () => screen().getByTestId('detail-pane');

let merchant, payment;
beforeEach(async () => {
  merchant = await createMerchant();
  payment = await merchant.pay({ orderId: 'DH-1001' });
  await merchant.pay({ orderId: 'DH-2002', amount: 70_000 });
  newDevice();
});
afterEach(kill);

async function signIn() {
  await type('Email', merchant.admin.email);
  await type('Password', PASSWORD);
  await tap('Sign in');
  await see('Dashboard');
}

async function openPayment(window) {
  launch(window);
  await signIn();
  fire(await field('Transactions'), 'press');
  await see('DH-2002');
  await type(SEARCH_BOX, '1001');
  await seeNo('DH-2002');
  await tap('DH-1001');
  await see('Receipt');
}

async function reviewRefund() {
  await tap('Refund');
  await type('Amount to refund', '200000');
  await tap('Goods returned');
  await type('Your password', PASSWORD);
  await tap('Review refund');
  return see(/^Refund 200,000/);
}

async function paidByBank() {
  await until(async () => expect(await merchant.admin.list('/refunds')).toHaveLength(1));
  await sandbox.run('bank-calls');
  return [...bank.creditsFor(payment)];
}

/** iOS takes the page off its stack and then tells the app, unless the app has asked to decide. */
function swipeBack() {
  const page = detailPage();
  expect(page.props.gestureEnabled).toBe(true);
  const event = page.props.preventNativeDismiss ? 'nativeDismissCancelled' : 'dismissed';
  fire(page, event, { nativeEvent: { dismissCount: 1 } });
}
const goBack = isIos ? swipeBack : pressHardwareBack;

test('a user signs in, finds a payment and refunds it, and hears of the bank’s answer', async () => {
  await openPayment();
  fire(await reviewRefund(), 'press');
  expect(await paidByBank()).toEqual([200_000]);
  await see(/Refunded 200,000\s₫ on order DH-1001/);
  expect(device.keychain.size).toBe(1);
  expect(JSON.stringify(device.storage)).not.toContain([...device.keychain.values()][0]);
});

test('a refund whose reply never came is found after a restart, and paid once', async () => {
  await openPayment();
  const confirm = await reviewRefund();
  line.set('one-way');
  fire(confirm, 'press');
  expect(await paidByBank()).toEqual([200_000]);
  kill();
  expect(JSON.stringify(device.storage)).not.toContain(PASSWORD);
  line.set('down');
  line.set('up');

  launch();
  await see(/Refunded 200,000\s₫ on order DH-1001/);
  expect(await paidByBank()).toEqual([200_000]);
});

test('offline, a payment stays in sight and cannot be refunded, and it catches up afterwards', async () => {
  await openPayment();
  setConnected(false);
  await see(/^Offline, as of/);
  await tap('Refund');
  expect(shows('Review refund')).toBe(false);
  await merchant.refund(payment, 120_000);
  setConnected(true);
  await seeNo(/^Offline/);
  await see(/120,000/);
});

test('the app switcher shows no figures, and half an hour in the background signs the user out', async () => {
  await openPayment();
  const { enableAppSwitcherProtection, preventScreenCapture, allowScreenCapture } = device.capture;
  expect(enableAppSwitcherProtection.mock.lastCall).toEqual(isIos ? [1] : undefined);
  expect(preventScreenCapture.mock.calls.length - allowScreenCapture.mock.calls.length).toBe(isIos ? 0 : 1);

  await reviewRefund();
  spendInBackground(29 * MINUTE_MS);
  await see(/still there/i);
  spendInBackground(2 * MINUTE_MS);
  await see('You were signed out after 30 minutes without activity.');
  expect(shows(/DH-1001|200,000/)).toBe(false);
  await until(() => expect(device.keychain.size).toBe(0));
});

test('an attachment goes to the share sheet under its own name', async () => {
  const [name, content] = ['[VCB] Sao kê.pdf', '%PDF-1.4\n%%EOF\n'];
  await sendPdf(merchant.admin, name, content);
  launch();
  await signIn();
  fire(await field('Live chat'), 'press');
  await tap(name);
  await until(() => expect(device.share).toHaveBeenCalled());
  const [[address, { mimeType }]] = device.share.mock.calls;
  expect([decodeURIComponent(address), mimeType, device.downloads.get(address)]).toEqual([
    `file:///cache/shared/${name}`,
    'application/pdf',
    content,
  ]);
});

test('a detail is a pushed page, and going back leaves the form, then the detail, and keeps the search', async () => {
  await openPayment();
  expect(detailPage().props).toMatchObject({ stackPresentation: 'push', stackAnimation: 'default' });
  expect(screen().queryByLabelText(SEARCH_BOX)).toBeNull();
  await reviewRefund();
  if (isIos) await tap('Cancel');
  else pressHardwareBack();
  await seeNo(/^Refund 200,000/);
  await see('Review refund');

  goBack();
  await see('Receipt');
  goBack();
  await seeNo('Receipt');
  expect((await field(SEARCH_BOX)).props.value).toBe('1001');
  await tap('DH-1001');
  await see('Receipt');
});

test('a tablet that rotates puts the list beside a half-filled form, which is not mounted anew', async () => {
  await openPayment(UPRIGHT_TABLET);
  await tap('Refund');
  await type('Your password', 'half-typ');
  for (const window of [TABLET_ON_ITS_SIDE, UPRIGHT_TABLET]) {
    resize(window);
    const isBeside = window === TABLET_ON_ITS_SIDE;
    // A password is never kept in a draft, so only the same form can still have it.
    expect((await field('Your password')).props.value).toBe('half-typ');
    expect(screen().queryAllByLabelText(SEARCH_BOX)).toHaveLength(isBeside ? 1 : 0);
    expect(detailPage().props.gestureEnabled).toBe(isIos && !isBeside);
  }
});
