import { fireEvent, screen } from '@testing-library/react-native';
import { KeyboardAvoidingView } from 'react-native';

import { renderApp } from '@test/renderApp';

test('offsets the keyboard padding by the height of the offline bar', async () => {
  await renderApp('/sign-in', { isSignedIn: false, isOnline: false });

  fireEvent(await screen.findByText('Offline — connect to sign in'), 'layout', {
    nativeEvent: { layout: { height: 80 } },
  });

  expect(screen.UNSAFE_getByType(KeyboardAvoidingView).props.keyboardVerticalOffset).toBe(80);
});
