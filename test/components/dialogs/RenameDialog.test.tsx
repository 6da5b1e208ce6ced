import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform, TextInput } from 'react-native';

import { RenameDialog } from '../../../src/components/dialogs/RenameDialog';
import { finishAnimation, renderModal } from '../../support/screens/renderModal';
import { pressControl } from '../../support/screens/userActions';

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
});

async function renderTypedName(text, onSubmit = jest.fn()) {
  const onClose = jest.fn();
  await renderModal(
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
