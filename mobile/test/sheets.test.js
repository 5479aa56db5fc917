import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, Modal } from 'react-native';
import { Button, Sheet, Text, TextField } from '@/components';
import { useAddress } from '@/lib/address';
import { renderScreen } from './support/render';

// Jest has no dynamic import.
jest.mock('@/components/gestures/load', () => ({
  loadGestures: async () => require('@/components/gestures/parts'),
}));

// As on Android: the newest listener is asked first, and the first to answer true has dealt with it.
const listeners = [];
jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_, listener) => {
  listeners.unshift(listener);
  return { remove: () => listeners.includes(listener) && listeners.splice(listeners.indexOf(listener), 1) };
});
const pressBack = () => act(() => void listeners.some((listener) => listener()));

function Scope() {
  return <Text>{useAddress()[0].scope}</Text>;
}

/** Steps that replace one another, as in two-step set-up, and a warning that can come over any of them. */
function Steps() {
  const [step, setStep] = useState(1);
  const [warned, setWarned] = useState(false);
  const [digits, setDigits] = useState('');
  return (
    <>
      <Text>Screen</Text>
      <Sheet key={step} open={step > 0} title={`Step ${step}`} onClose={() => setStep(0)}>
        <Scope />
        <TextField label="Code" value={digits} onChangeText={(text) => setDigits(text.replace(/\D/g, ''))} />
        <Button label="Next" onPress={() => setStep(step + 1)} />
        <Button label="Warn" onPress={() => setWarned(true)} />
      </Sheet>
      <Sheet open={warned} title="Still there?" onClose={() => setWarned(false)}>
        <Text>Two minutes left</Text>
      </Sheet>
    </>
  );
}

test('sheets replace and cover one another without a native Modal, and Back closes the topmost', async () => {
  renderScreen(Steps);
  for (const step of [1, 2]) {
    await screen.findByText(`Step ${step}`);
    fireEvent.press(screen.getByText('Next'));
  }
  await screen.findByText('Step 3');
  fireEvent.press(screen.getByText('Warn'));
  await screen.findByText('Two minutes left');
  expect(screen.UNSAFE_queryAllByType(Modal)).toEqual([]);
  // What is covered is hidden from screen readers.
  expect([screen.queryByText('Step 3'), screen.queryByText('Screen')]).toEqual([null, null]);

  pressBack();
  expect(screen.queryByText('Two minutes left')).toBeNull();
  expect(screen.getByText('Step 3')).toBeOnTheScreen();
  pressBack();
  expect(screen.queryByText('Step 3')).toBeNull();
  expect(screen.getByText('Screen')).toBeOnTheScreen();
});

test('a sheet reads its screen’s address, and its field shows what its owner accepts', async () => {
  renderScreen(Steps, { params: { scope: 'branch-1' } });
  expect(await screen.findByText('branch-1')).toBeOnTheScreen();
  for (const typed of ['12', '12x']) {
    fireEvent.changeText(screen.getByLabelText('Code'), typed);
    expect(screen.getByLabelText('Code')).toHaveDisplayValue('12');
  }
});
