import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal, Text, View } from 'react-native';

import { ActionButton } from './ActionButton';
import { IconButton } from './IconButton';
import { noteTouch } from './noteTouch';
import { Overlay } from './Overlay';

const SLOW = { timeout: 30_000 };
const modals = () => screen.UNSAFE_queryAllByType(Modal);
const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }, SLOW));

const Level = ({ depth, onCloseAll, onDismiss }) => {
  const [isDeeper, setIsDeeper] = useState(false);
  return (
    <Overlay label={`Level ${depth}`} place="bottom" onDismiss={onDismiss}>
      <ActionButton label={`Deeper than ${depth}`} onPress={() => setIsDeeper(true)} />
      <ActionButton label="Close all" onPress={onCloseAll} />
      {isDeeper && <Level depth={depth + 1} onCloseAll={onCloseAll} onDismiss={() => setIsDeeper(false)} />}
    </Overlay>
  );
};

const Levels = () => {
  const [isOpen, setIsOpen] = useState(true);
  const close = () => setIsOpen(false);
  return isOpen ? (
    <Level depth={1} onCloseAll={close} onDismiss={close} />
  ) : (
    <Overlay label="Next" place="middle" onDismiss={close}>
      <Text>Next</Text>
    </Overlay>
  );
};

it('keeps to one native modal, and lets iOS dismiss it before presenting the next', async () => {
  render(<Levels />);
  await press('Deeper than 1');
  await press('Deeper than 2');
  expect(screen.getByRole('button', { name: 'Deeper than 3' })).toBeOnTheScreen();
  expect(modals()).toHaveLength(1);

  fireEvent(modals()[0], 'requestClose');
  expect(screen.getAllByRole('button', { name: /Deeper/ })).toEqual([
    screen.getByRole('button', { name: 'Deeper than 2' }),
  ]);

  fireEvent.press(screen.getByRole('button', { name: 'Close all' }));
  expect(modals()).toHaveLength(0);
  await screen.findByText('Next', {}, SLOW);
  expect(modals()).toHaveLength(1);
});

describe('a second tap', () => {
  let clock = 0;
  const tap = (name, afterMs, pageX = 100) => {
    noteTouch({ nativeEvent: { pageX, pageY: 100, timestamp: (clock += afterMs) } });
    fireEvent.press(screen.getByRole('button', { name }));
  };

  it.each([
    ['is dropped when it is quick and near', 'Cancel', 200, 110, ['Generate']],
    ['is dropped on the same button too', 'Generate', 200, 100, ['Generate']],
    ['counts after a pause', 'Cancel', 600, 100, ['Generate', 'Cancel']],
    ['counts elsewhere', 'Cancel', 200, 200, ['Generate', 'Cancel']],
  ])('%s', (_, name, afterMs, pageX, expected) => {
    const pressed = [];
    const button = (label) => <ActionButton key={label} label={label} onPress={() => pressed.push(label)} />;
    render(<View>{['Generate', 'Cancel'].map(button)}</View>);
    tap('Generate', 1000);
    tap(name, afterMs, pageX);
    expect(pressed).toEqual(expected);
  });

  it('counts on a control that repeats, until its label changes', () => {
    const onPress = jest.fn();
    render(<IconButton icon="undo" label="Undo" onPress={onPress} />);
    [1000, 200, 200].forEach((afterMs) => tap('Undo', afterMs));
    screen.rerender(<IconButton icon="redo" label="Redo" onPress={onPress} />);
    tap('Redo', 200);
    expect(onPress).toHaveBeenCalledTimes(3);
  });
});
