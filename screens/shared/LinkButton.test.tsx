import { render, screen, userEvent } from '@testing-library/react-native';

import { LinkButton } from './LinkButton';
import { createNodeServices } from '../../dev/createNodeServices';
import { ServicesContext } from '../../hooks/useServices';
import { PresentationProvider } from '../Shell/PresentationProvider';

it('removes the failure notice when a later press opens the url', async () => {
  const openUrl = jest
    .fn()
    .mockRejectedValueOnce(new Error('No activity handles the URL'))
    .mockResolvedValue(undefined);
  await render(
    <ServicesContext value={createNodeServices({ openUrl })}>
      <PresentationProvider locale="en" appearance="light">
        <LinkButton title="Open" url="https://example.com" />
      </PresentationProvider>
    </ServicesContext>,
  );
  await userEvent.press(screen.getByRole('button', { name: 'Open' }));
  expect(screen.getByText(/^The link did not open/)).toBeOnTheScreen();

  await userEvent.press(screen.getByRole('button', { name: 'Open' }));

  expect(screen.queryByText(/^The link did not open/)).toBeNull();
});
