import { screen } from '@testing-library/react-native';
import { buildProfile } from '../../../dev/data/builders';
import { pressButton, renderApp, restartApp } from '../../../tests/support/renderApp';

const scenario = { profile: buildProfile() };

function ThrowingComponent() {
  throw new Error('Render failure');
}

test('replaces a screen that throws while rendering', async () => {
  const errorSpy = jest.spyOn(console, 'error').mockImplementation(() => {});

  await renderApp({ scenario, content: <ThrowingComponent /> });
  errorSpy.mockRestore();

  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
});

test('recovers from a failed storage read on Try again', async () => {
  const phone = await renderApp({ scenario });
  jest.spyOn(phone.storage, 'getMany').mockRejectedValueOnce(new Error('Read failure'));
  await restartApp(phone);

  await pressButton('Try again');

  expect(screen.getByRole('tab', { name: 'Today' })).toBeSelected();
});
