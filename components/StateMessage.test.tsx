import { ThemeProvider } from '@rneui/themed';
import { render, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';

import { StateMessage } from './StateMessage';
import { AREAS } from '../consts/areas';

it('emits no particle downward, toward the title', async () => {
  await render(<StateMessage {...AREAS.learn} title="Lesson complete" hasCelebration />, {
    wrapper: ThemeProvider,
  });

  const anglesFromVertical = screen
    .getAllByTestId('celebration-particle')
    .map(particle =>
      Math.abs(parseFloat(StyleSheet.flatten(particle.props.style).transform[0].rotate)),
    );

  expect(Math.max(...anglesFromVertical)).toBeLessThanOrEqual(90);
});
