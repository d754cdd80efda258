import { render } from '@testing-library/react-native';
import { Pressable, TextInput } from 'react-native';

import { listUnlabeledControls } from '../support/accessibility';

// tests/support/app.js runs this check on the app's screens after every test.
test.each([
  ['a button without a label', <Pressable key="control" role="button" />],
  ['a button without a role', <Pressable key="control" aria-label="Send" />],
  ['an input without a label', <TextInput key="control" />],
])('the control check reports %s', (description, element) => {
  render(element);

  expect(listUnlabeledControls()).toHaveLength(1);
});
