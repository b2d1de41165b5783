import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { CrashGuard } from './CrashGuard';

it('offers Retry in place of a screen that crashed', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let isBroken = true;
  const Screen = () => {
    if (isBroken) throw new Error('broken');
    return <Text>Mended</Text>;
  };
  render(
    <CrashGuard>
      <Screen />
    </CrashGuard>,
  );
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  isBroken = false;
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  expect(screen.getByText('Mended')).toBeOnTheScreen();
});
