import { screen } from '@testing-library/react-native';

import { advanceTime, createPlatformServices, renderApp } from '../../../support/screens/renderApp';
import { pressControl } from '../../../support/screens/userActions';

async function renderLibrary({ regionCode = 'US', loadResult = 'loaded' } = {}) {
  const services = createPlatformServices();
  services.deviceInfo.regionCode = regionCode;
  services.adBanner.loadResult = loadResult;
  await renderApp(services);
  return services;
}

describe('banner', () => {
  test('is collapsed while it loads', async () => {
    await renderLibrary();

    expect(screen.queryByLabelText('Advertisement')).toBeNull();
  });

  test('appears once loaded', async () => {
    const services = await renderLibrary();

    await advanceTime(services, services.adBanner.loadDelayMs);

    expect(screen.getByLabelText('Advertisement')).toBeOnTheScreen();
  });

  test('stays collapsed after a failure', async () => {
    const services = await renderLibrary({ loadResult: 'failedToLoad' });

    await advanceTime(services, services.adBanner.loadDelayMs);

    expect(screen.queryByLabelText('Advertisement')).toBeNull();
  });

  test('loads again when consent changes in Settings', async () => {
    const services = await renderLibrary();
    await pressControl('Settings');
    await pressControl('Privacy and ads');

    await pressControl(/^Allow personalized ads/, 'radio');

    expect(services.adBanner).toMatchObject({ consent: 'personalized', loadCount: 2 });
  });
});

describe('consent', () => {
  test('is not requested in the United States', async () => {
    const services = await renderLibrary({ regionCode: 'US' });

    expect(screen.queryByText('Your choice about ads')).toBeNull();
    expect(services.adBanner.consent).toBe('nonPersonalized');
  });

  test('is requested in Germany before anything loads', async () => {
    const services = await renderLibrary({ regionCode: 'DE' });

    expect(screen.getByText('Your choice about ads')).toBeOnTheScreen();
    expect(services.adBanner).toMatchObject({ consent: 'unknown', loadCount: 0 });
  });

  test.each([
    ['Allow personalized ads', { consent: 'personalized', loadCount: 1 }],
    ['Don’t personalize', { consent: 'nonPersonalized', loadCount: 1 }],
    ['Close sheet', { consent: 'unknown', loadCount: 0 }],
  ])('answered with “%s” gives %j', async (answer, expectedState) => {
    const services = await renderLibrary({ regionCode: 'DE' });

    await pressControl(answer);

    expect(services.adBanner).toMatchObject(expectedState);
  });

  test('is not requested again after a restart', async () => {
    const services = await renderLibrary({ regionCode: 'DE' });
    await pressControl('Don’t personalize');
    await screen.unmount();

    await renderApp(services);

    expect(screen.queryByText('Your choice about ads')).toBeNull();
  });
});
