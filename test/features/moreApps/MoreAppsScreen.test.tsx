import { screen } from '@testing-library/react-native';

import { createPlatformServices, renderApp } from '../../support/screens/renderApp';
import { pressControl } from '../../support/screens/userActions';

const PROMOTED_APPS = [
  { name: 'Example App', description: 'A test entry', url: 'https://example.com/app' },
];

async function renderMoreApps({ isOnline = true, ...serviceOverrides } = {}) {
  const services = { ...createPlatformServices(), ...serviceOverrides };
  services.system.isOnline = isOnline;
  await renderApp(services, '/more-apps');
  return services;
}

test.each([
  { isOnline: true, expectedTitle: 'No other apps yet' },
  { isOnline: false, expectedTitle: 'Not available offline' },
])(
  'shows $expectedTitle without entries when isOnline is $isOnline',
  async ({ isOnline, expectedTitle }) => {
    await renderMoreApps({ isOnline });

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  },
);

test('leaves the offline state once the connection is back', async () => {
  const services = await renderMoreApps({ isOnline: false });
  services.system.isOnline = true;

  await pressControl('Try again');

  expect(screen.getByRole('heading', { name: 'No other apps yet' })).toBeOnTheScreen();
});

test('opens an entry with the system link handler', async () => {
  const services = await renderMoreApps({ promotedApps: PROMOTED_APPS });

  await pressControl(/^Example App/, 'link');

  expect(services.system.openedUrls).toEqual(['https://example.com/app']);
});

test('opens no entry after the connection drops', async () => {
  const services = await renderMoreApps({ promotedApps: PROMOTED_APPS });
  services.system.isOnline = false;

  await pressControl(/^Example App/, 'link');

  expect(services.system.openedUrls).toEqual([]);
  expect(screen.getByRole('alert')).toHaveTextContent('Not available offline');
});

test('reports a link that fails to open', async () => {
  await renderMoreApps({
    promotedApps: PROMOTED_APPS,
    openUrl: () => Promise.reject(new Error('No handler for url')),
  });

  await pressControl(/^Example App/, 'link');

  expect(screen.getByRole('alert')).toHaveTextContent('That link didn’t open. Try again.');
});
