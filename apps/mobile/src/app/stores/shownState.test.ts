import { createStore } from 'zustand/vanilla';

import { createShownState } from './shownState';

const showing = () => {
  const [state, screen] = [createStore(() => ({ pending: 0 })), { isInSight: true }];
  const shown = createShownState(state, () => screen.isInSight);
  state.subscribe(shown.catchUp);
  return { screen, shown, edit: (pending) => state.setState({ pending }) };
};

it('stands still while its screen is covered', () => {
  const { screen, shown, edit } = showing();
  edit(1);
  screen.isInSight = false;
  edit(2);
  expect(shown.getState().pending).toBe(1);
  screen.isInSight = true;
  shown.catchUp();
  expect(shown.getState().pending).toBe(2);
});

it('catches up when the last hold ends, however often another is ended', () => {
  const { shown, edit } = showing();
  const [first, second] = [shown.hold(), shown.hold()];
  edit(1);
  first();
  first();
  expect(shown.getState().pending).toBe(0);
  second();
  expect(shown.getState().pending).toBe(1);
});
