import { render, screen, waitFor } from '@testing-library/react-native';
import { Pressable, TextInput, View } from 'react-native';
import { seedDemoAcademy } from '../../dev/demo/seed';
import { listUnnamedControls } from '../support/accessibleNames';
import { listRecords } from '../support/fixtures';
import { openTab, pressButton } from '../support/interactions';
import { phone } from '../support/TestPhone';

it.each([
  ['a button', <Pressable key="button" role="button" />],
  ['a text input', <TextInput key="input" />],
])('reports %s without a name', (_description, control) => {
  render(<View>{control}</View>);

  expect(listUnnamedControls()).toHaveLength(1);
});

it.each([
  ['Giulia Ferri', ['Study plan', 'Exams', 'Attendance', 'Notices']],
  ['Elena Conti', ['Attendance', 'Exams', 'Notices']],
  ['Paola Rinaldi', ['Exams', 'Modules', 'Notices', 'People']],
])('names every control in the tabs of %s', async (fullName, tabLabels) => {
  await seedDemoAcademy(Date.now());
  const profiles = await listRecords('profiles');
  await phone.signIn(profiles.find((profile) => profile.fullName === fullName));

  for (const tabLabel of ['Calendar', ...tabLabels]) {
    await openTab(tabLabel);
    await waitFor(() => expect(screen.queryAllByRole('progressbar')).toHaveLength(0));
    expect(listUnnamedControls()).toEqual([]);
  }
  await pressButton('Settings');
  expect(listUnnamedControls()).toEqual([]);
});
