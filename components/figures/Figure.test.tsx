import { createTheme, ThemeProvider, type ThemeMode } from '@rneui/themed';
import { render, screen } from '@testing-library/react-native';

import { Figure } from './Figure';
import figures from '../../content/figures.json';

async function renderFigure(
  figureId: string,
  description: string,
  mode: ThemeMode = 'light',
): Promise<void> {
  await render(
    <ThemeProvider theme={createTheme({ mode })}>
      <Figure figureId={figureId} description={description} />
    </ThemeProvider>,
  );
}

describe.each(['light', 'dark'] as const)('Figure in the %s theme', mode => {
  it.each(figures)(
    'renders $id as one image named by its description',
    async ({ id, description }) => {
      await renderFigure(id, description, mode);

      expect(screen.getByRole('img')).toHaveAccessibleName(description);
    },
  );
});

it.each(['missing-figure', 'constructor'])('renders null for the unknown id %s', async figureId => {
  await renderFigure(figureId, 'A description');

  expect(screen.queryByRole('img')).toBeNull();
});
