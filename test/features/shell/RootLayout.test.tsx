import { screen } from '@testing-library/react-native';

import { createPlatformServices, renderApp } from '../../support/renderApp';

test('explains a database that does not open', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const services = createPlatformServices();
  services.failures.failAlways(/PRAGMA/);

  await renderApp(services);

  expect(screen.getByText('Your library won’t open')).toBeOnTheScreen();
});
