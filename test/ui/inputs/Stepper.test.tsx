import { render, screen } from '@testing-library/react-native';

import { ServicesContext } from '../../../src/state/useServices';
import { Stepper } from '../../../src/ui/inputs/Stepper';
import { createFakeServices } from '../../fakes/createFakeServices';

// Yoga would stretch the stepper across the Player's top bar. CSS, and so the preview, does not.
test('has no growing child over the video', async () => {
  await render(
    <ServicesContext value={createFakeServices()}>
      <Stepper label="Speed" valueText="75%" variant="overVideo" onStep={jest.fn()} />
    </ServicesContext>,
  );

  expect(screen.getByRole('adjustable', { name: 'Speed' })).not.toHaveStyle({ flexGrow: 1 });
});
