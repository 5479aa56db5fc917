import { errorBody } from '@merchant-payments/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import ChatScreen from '@/domain/chat/ChatScreen';
import { ChatWatcher } from '@/domain/chat/ChatWatcher';
import { LiveUpdates } from '@/domain/live/LiveUpdates';
import { NotificationSettings } from '@/domain/notifications/NotificationSettings';
import { useBadges } from '@/lib/badges';
import { createSocket } from '@/lib/live/socket';
import { device } from '@/lib/notifications/device';
import { MemoryApi } from './support/memory-api';
import { MemoryChat } from './support/memory-chat';
import { renderScreen } from './support/render';

jest.mock('@/lib/live/socket');
jest.mock('@/lib/notifications/device');
jest.mock('expo-crypto', () => require('node:crypto'));

let api, chat;

async function show(Screen, name) {
  const WithBackground = () => [
    <Screen key="screen" />,
    <LiveUpdates key="live" />,
    <ChatWatcher key="chat" />,
  ];
  renderScreen(WithBackground, { name });
  await waitFor(() => expect(chat.connected).toBe(true));
}

async function write(text) {
  fireEvent.changeText(screen.getByLabelText('Message'), text);
  fireEvent.press(screen.getByLabelText('Send'));
  await screen.findByText(text);
}

const storedBodies = () => api.messages.map(({ body }) => body).reverse();

beforeEach(async () => {
  await AsyncStorage.clear();
  onlineManager.setOnline(true);
  api = new MemoryApi();
  chat = new MemoryChat(api.messages);
  createSocket.mockResolvedValue(chat);
  device.show.mockClear();
  device.permission.mockResolvedValue('unasked');
});

test('a refused message is failed with its reason, holds up no other, and goes when retried', async () => {
  await show(ChatScreen, 'chat');
  chat.refuseWith = errorBody('internal');
  await write('First');
  await screen.findByText('Failed');
  expect(screen.getByText('Something went wrong on the server.')).toBeOnTheScreen();

  chat.refuseWith = undefined;
  await write('Second');
  await screen.findByText('Sent');
  fireEvent.press(screen.getByText('Retry'));
  await waitFor(() => expect(screen.getAllByText('Sent')).toHaveLength(2));
  expect(storedBodies()).toEqual(['Second', 'First']);
});

test('a message whose answer was lost is sent again under its id, and the next waits for it', async () => {
  await show(ChatScreen, 'chat');
  chat.losesAnswers = true;
  await write('First');
  await write('Second');
  await waitFor(() => expect(storedBodies()).toEqual(['First']));

  act(() => onlineManager.setOnline(false));
  chat.losesAnswers = false;
  act(() => onlineManager.setOnline(true));
  await waitFor(() => expect(screen.getAllByText('Sent')).toHaveLength(2));
  expect(storedBodies()).toEqual(['First', 'Second']);
  expect(screen.getAllByTestId('message')).toHaveLength(2);
});

test('a message over the limit stays in the box, with the reason', async () => {
  await show(ChatScreen, 'chat');
  fireEvent.changeText(screen.getByLabelText('Message'), 'a'.repeat(4001));
  expect(await screen.findByText('This message has 4,001 characters. The limit is 4,000.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Send')).toBeDisabled();
});

test('a reply that the socket missed is fetched when the next shows a gap, and an automatic one is labelled', async () => {
  await show(ChatScreen, 'chat');
  await screen.findByText('No messages yet');
  new MemoryChat(api.messages).reply('Missed');
  act(() => chat.reply('Heard', { automatic: true }));
  expect(await screen.findByText('Missed')).toBeOnTheScreen();
  expect(screen.getByText('Automatic reply')).toBeOnTheScreen();
  await waitFor(() => expect(api.messages.every(({ readAt }) => readAt)).toBe(true));
});

test('away from the chat a reply is a badge, and a notification only while allowed and switched on', async () => {
  await show(NotificationSettings, 'profile');
  const receive = async (body) => {
    act(() => chat.reply(body));
    await waitFor(() => expect(useBadges.getState().chat).toBe(api.messages.length));
  };
  const turn = async (isOn) => {
    fireEvent(screen.getByLabelText('Chat replies'), 'valueChange', isOn);
    await waitFor(() => expect(screen.getByLabelText('Chat replies').props.value).toBe(isOn));
  };
  await receive('Not allowed');
  device.ask.mockImplementation(async () => void device.permission.mockResolvedValue('granted'));
  await turn(true);
  expect(screen.getByLabelText('Refund results').props.value).toBe(false);
  await receive('Allowed');
  await turn(false);
  await receive('Switched off');
  expect(device.show.mock.calls).toEqual([
    [{ title: 'Support has replied', body: 'Allowed', to: { screen: 'chat' } }],
  ]);
});
