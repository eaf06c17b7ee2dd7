import { ThemeProvider } from '@rneui/themed';
import { render, screen } from '@testing-library/react-native';
import { StyleSheet, View } from 'react-native';

import { PillLink } from './PillLink';
import { TitledSection } from './TitledSection';

it('lays out a trailing link at the line height of the title', async () => {
  await render(
    <TitledSection
      title="Readiness"
      trailing={<PillLink accent="green" text="Ready" onPress={jest.fn()} />}
    >
      <View />
    </TitledSection>,
    { wrapper: ThemeProvider },
  );

  const link = screen.getByRole('button', { name: 'Ready' });
  const { minHeight } = StyleSheet.flatten(link.props.style);
  const { marginVertical } = StyleSheet.flatten(link.parent!.props.style);
  expect(screen.getByRole('heading')).toHaveStyle({ lineHeight: minHeight + 2 * marginVertical });
});
