import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform, TextInput } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { RenameDialog } from '../../../src/components/dialogs/RenameDialog';
import { createQueryClient } from '../../../src/state/createQueryClient';
import { createNoticeStore } from '../../../src/state/noticeStore';
import { NoticeContext } from '../../../src/state/useNotice';
import { ServicesContext } from '../../../src/state/useServices';
import { Dialog } from '../../../src/ui/modals/Dialog';
import { NoticeHost } from '../../../src/ui/modals/NoticeHost';
import { Sheet } from '../../../src/ui/modals/Sheet';
import { ANIMATION_DURATION_MS } from '../../../src/ui/tokens';
import { createPlatformServices } from '../../support/screens/renderApp';
import { pressControl } from '../../support/screens/userActions';

const INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const INCLUDING_HIDDEN = { includeHiddenElements: true };

async function renderWithProviders(element) {
  const services = createPlatformServices();
  const noticeStore = createNoticeStore(services.hostClock);
  const queryClient = createQueryClient(jest.fn());
  await render(element, {
    wrapper: ({ children }) => (
      <ServicesContext value={services}>
        <QueryClientProvider client={queryClient}>
          <SafeAreaInsetsContext value={INSETS}>
            <NoticeContext value={noticeStore}>
              {children}
              <NoticeHost />
            </NoticeContext>
          </SafeAreaInsetsContext>
        </QueryClientProvider>
      </ServicesContext>
    ),
  });
  return noticeStore.getState();
}

async function finishAnimation() {
  await act(() => jest.advanceTimersByTime(ANIMATION_DURATION_MS));
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

describe('presentation', () => {
  test('opens a modal only after its sibling is gone', async () => {
    const buildModals = (title) => (
      <>
        <Sheet isVisible={title === 'First'} title="First" />
        <Dialog isVisible={title === 'Second'} title="Second" />
      </>
    );
    await renderWithProviders(buildModals('First'));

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
    await renderWithProviders(buildModals(true));

    await screen.rerender(buildModals(false));
    await finishAnimation();
    await finishAnimation();

    expect(dismissedNames).toEqual(['dialog', 'sheet']);
  });

  test('keeps its last content while it closes', async () => {
    await renderWithProviders(<Dialog isVisible title="Delete Take 1?" />);

    await screen.rerender(<Dialog isVisible={false} title="Delete ?" />);

    expect(screen.getByText('Delete Take 1?', INCLUDING_HIDDEN)).toBeOnTheScreen();
  });

  test('opens again after it was dismissed', async () => {
    await renderWithProviders(<Sheet isVisible title="Volume" />);
    await screen.rerender(<Sheet isVisible={false} title="Volume" />);
    await finishAnimation();

    await screen.rerender(<Sheet isVisible title="Volume" />);

    expect(screen.getByText('Volume')).toBeOnTheScreen();
  });

  test('shows a notice once while a sheet is open', async () => {
    const { showNotice } = await renderWithProviders(<Sheet isVisible title="Volume" />);

    await act(() => showNotice({ message: 'Saved' }));

    expect(screen.getAllByRole('alert', { name: 'Saved' })).toHaveLength(1);
  });
});

describe('RenameDialog', () => {
  async function renderTypedName(text, onSubmit = jest.fn()) {
    const onClose = jest.fn();
    await renderWithProviders(
      <RenameDialog
        isVisible
        title="Rename"
        initialName="Take 1"
        onSubmit={onSubmit}
        onClose={onClose}
      />,
    );
    await fireEvent.changeText(screen.getByLabelText('Name'), text);
    return { onSubmit, onClose };
  }

  test('submits the trimmed name', async () => {
    const { onSubmit } = await renderTypedName('  100% "clean" 🎵 ');

    await pressControl('Save');

    expect(onSubmit).toHaveBeenCalledWith('100% "clean" 🎵');
  });

  test.each([
    ['Type a name.', '   '],
    ['Names can be up to 200 characters.', 'x'.repeat(201)],
  ])('rejects a name with "%s"', async (expectedMessage, text) => {
    await renderTypedName(text);

    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  });

  test('announces an error only on iOS, which has no live regions', async () => {
    await renderTypedName('');

    await pressControl('Save');

    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual(
      Platform.select({ ios: [['Type a name.']], android: [] }),
    );
  });

  test('focuses the field once the dialog has opened', async () => {
    await renderTypedName('Chorus');

    await finishAnimation();

    expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1);
  });

  test('keeps the text when the save fails', async () => {
    await renderTypedName('Chorus', jest.fn().mockRejectedValue(new Error('disk full')));

    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(/wasn’t saved/);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Chorus');
  });

  test('asks before Android back discards typed text', async () => {
    const { onClose } = await renderTypedName('Chorus');
    const [modal] = screen.container.queryAll(({ type }) => type === 'Modal');

    await fireEvent(modal, 'requestClose');

    expect(screen.getByRole('heading', { name: 'Discard what you typed?' })).toBeOnTheScreen();
    expect(onClose).not.toHaveBeenCalled();
  });
});
