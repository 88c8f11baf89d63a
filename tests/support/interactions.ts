import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { listUnnamedControls } from './accessibleNames';

type Name = string | RegExp;

/**
 * Waits for the enabled control with `role` and `name`, and presses it in the same tick, before a
 * listener can replace it. Fails if any control on that screen has no accessible name.
 */
export async function pressControl(role: string, name: Name) {
  await screen.findByRole(role, { name, disabled: false });
  await waitFor(() => {
    const control = screen.getByRole(role, { name, disabled: false });
    expect(listUnnamedControls()).toEqual([]);
    fireEvent.press(control);
  });
}

export function pressButton(name: Name) {
  return pressControl('button', name);
}

/** A tab with a badge has a longer name, such as "Notices, 2 unread". */
export function openTab(label: string) {
  return pressControl('tab', new RegExp(`^${label}(,|$)`));
}

export async function typeText(label: Name, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function selectOption(fieldLabel: Name, optionLabel: Name) {
  await pressButton(fieldLabel);
  await pressControl('radio', optionLabel);
}

export async function selectTime(fieldLabel: Name, time: number) {
  await pressButton(fieldLabel);
  fireEvent(await screen.findByTestId('date-time-picker'), 'confirm', time);
}

/** A list renders only its first items until it receives a layout. */
export function renderWholeList() {
  const scrollView = screen.UNSAFE_getAllByType(FlatList).at(-1).findAllByType('RCTScrollView')[0];
  const size = { width: 390, height: 800 };
  fireEvent(scrollView, 'layout', { nativeEvent: { layout: size } });
  fireEvent(scrollView, 'contentSizeChange', size.width, size.height);
}
