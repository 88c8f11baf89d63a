// Every app test applies this check before each press and on its last screen.
import { render } from '@testing-library/react-native';
import { Pressable, TextInput, View } from 'react-native';
import { listUnnamedControls } from '../support/accessibleNames';

it.each([
  ['a button', <Pressable key="button" role="button" />],
  ['a text input', <TextInput key="input" />],
])('reports %s without a name', (_description, control) => {
  render(<View>{control}</View>);

  expect(listUnnamedControls()).toHaveLength(1);
});
