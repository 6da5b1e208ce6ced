import { screen } from '@testing-library/react-native';

import {
  createPlayerFixture,
  openPlayer,
  renderPlayer,
} from '../../../support/screens/renderPlayer';
import { LANDSCAPE_SIZE } from '../../../support/screens/setWindowSize';
import { pressControl } from '../../../support/screens/userActions';
import { insertTake } from '../../../support/storageFixtures';

const LOOP = { loopStartS: 10, loopEndS: 15, loopEnabled: true };

test.each([
  [/press Set A/, {}],
  [/press Set B/, { loopStartS: 10 }],
  [/Turn on Loop/, { ...LOOP, loopEnabled: false }],
  [/press Record/, LOOP],
])('suggests %s for the loop %j', async (expectedText, loop) => {
  await renderPlayer(loop);

  expect(screen.getByRole('note')).toHaveTextContent(expectedText);
});

test.each(['Play', 'Record', 'Hide tips'])('removes the tip after %s', async (buttonName) => {
  await renderPlayer({}, LANDSCAPE_SIZE);
  const tip = screen.getByRole('note');

  await pressControl(buttonName);

  expect(tip).not.toBeOnTheScreen();
});

test('shows no tip to a user who has a take', async () => {
  const fixture = await createPlayerFixture();
  await insertTake(fixture);

  await openPlayer(fixture);

  expect(screen.queryByRole('note')).toBeNull();
});
