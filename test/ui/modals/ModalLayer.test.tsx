import { act, screen } from '@testing-library/react-native';

import { Dialog } from '../../../src/ui/modals/Dialog';
import { Sheet } from '../../../src/ui/modals/Sheet';
import { finishAnimation, renderModal } from '../../support/screens/renderModal';

const INCLUDING_HIDDEN = { includeHiddenElements: true };

beforeEach(() => {
  jest.useFakeTimers();
});

test('opens a modal only after its sibling is gone', async () => {
  const buildModals = (title) => (
    <>
      <Sheet isVisible={title === 'First'} title="First" />
      <Dialog isVisible={title === 'Second'} title="Second" />
    </>
  );
  await renderModal(buildModals('First'));

  await screen.rerender(buildModals('Second'));
  expect(screen.queryByText('Second', INCLUDING_HIDDEN)).toBeNull();
  await finishAnimation();

  expect(screen.getByText('Second')).toBeOnTheScreen();
});

test('dismisses a nested modal before its parent', async () => {
  const dismissedNames = [];
  const buildModals = (isVisible) => (
    <Sheet isVisible={isVisible} onDismissed={() => dismissedNames.push('sheet')}>
      <Dialog isVisible onDismissed={() => dismissedNames.push('dialog')} />
    </Sheet>
  );
  await renderModal(buildModals(true));

  await screen.rerender(buildModals(false));
  await finishAnimation();
  await finishAnimation();

  expect(dismissedNames).toEqual(['dialog', 'sheet']);
});

test('keeps its last content while it closes', async () => {
  await renderModal(<Dialog isVisible title="Delete Take 1?" />);

  await screen.rerender(<Dialog isVisible={false} title="Delete ?" />);

  expect(screen.getByText('Delete Take 1?', INCLUDING_HIDDEN)).toBeOnTheScreen();
});

test('opens again after it was dismissed', async () => {
  await renderModal(<Sheet isVisible title="Volume" />);
  await screen.rerender(<Sheet isVisible={false} title="Volume" />);
  await finishAnimation();

  await screen.rerender(<Sheet isVisible title="Volume" />);

  expect(screen.getByText('Volume')).toBeOnTheScreen();
});

test('shows a notice once while a sheet is open', async () => {
  const { showNotice } = await renderModal(<Sheet isVisible title="Volume" />);

  await act(() => showNotice({ message: 'Saved' }));

  expect(screen.getAllByRole('alert', { name: 'Saved' })).toHaveLength(1);
});
