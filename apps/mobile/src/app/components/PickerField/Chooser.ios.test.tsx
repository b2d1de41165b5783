import { fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { Chooser } from './Chooser.ios';

const CHOICES = [
  { value: '', label: 'No room' },
  { value: '007', label: 'Lab' },
  { value: 'gym', label: 'Gym' },
];

const Field = ({ onChange }) => {
  const [value, setValue] = useState('gym');
  const change = (chosen) => {
    setValue(chosen);
    onChange(chosen);
  };
  return <Chooser label="Room" choices={CHOICES} value={value} onChange={change} />;
};

// The library's own JavaScript runs, down to the props and events of RNCPicker.mm.
const wheels = () => screen.UNSAFE_root.findAll(({ type }) => type === 'RNCPicker');
const turnTo = (newIndex) =>
  fireEvent(wheels()[0], 'change', { nativeEvent: { newIndex, newValue: CHOICES[newIndex].value } });

it('unfolds a wheel at the chosen row, and gives back each value as it was listed', () => {
  const onChange = jest.fn();
  render(<Field onChange={onChange} />);
  expect(wheels()).toHaveLength(0);
  fireEvent.press(screen.getByRole('button', { name: 'Room', expanded: false }));
  expect(wheels()[0].props).toMatchObject({ items: CHOICES, selectedIndex: 2 });

  turnTo(1);
  expect(screen.getByText('Lab')).toBeOnTheScreen();
  turnTo(0);
  expect(onChange.mock.calls).toEqual([['007'], ['']]);
  expect(wheels()[0].props.selectedIndex).toBe(0);

  fireEvent.press(screen.getByRole('button', { name: 'Room', expanded: true }));
  expect(wheels()).toHaveLength(0);
});
