import { ThemeProvider } from '@rneui/themed';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform, View } from 'react-native';

import { Screen } from './Screen';
import { showKeyboard } from '../../tests/support/keyboard';

it('ends above the keyboard on Android, and keeps its height on iOS', async () => {
  await render(
    <Screen>
      <View testID="content" />
    </Screen>,
    { wrapper: ThemeProvider },
  );
  const container = screen.getByTestId('content').parent!;
  await fireEvent(container, 'layout', {
    persist: () => {},
    nativeEvent: { layout: { y: 0, height: 844 } },
  });

  await showKeyboard(544);

  expect(container).toHaveStyle({ paddingBottom: Platform.OS === 'android' ? 300 : 0 });
});
