import { useEffect, useMemo } from 'react';

import { useShowNotice } from '../../../state/useNotice';
import { useRuntime } from '../../../state/useRuntime';
import { useServices } from '../../../state/useServices';
import { usePlayer } from '../usePlayer';
import { GridEditor } from './GridEditor';

export function useGridEditor(): GridEditor {
  const { hostClock } = useServices();
  const { audioAnalyzer } = useRuntime();
  const { practiceStore } = usePlayer();
  const showNotice = useShowNotice();

  const editor = useMemo(() => {
    function reportError(error: unknown): void {
      console.warn(error);
      showNotice({
        type: 'error',
        message: 'This video’s sound couldn’t be read. Try Detect again.',
      });
    }
    return new GridEditor({ practiceStore, audioAnalyzer, hostClock, onError: reportError });
  }, [audioAnalyzer, hostClock, practiceStore, showNotice]);

  useEffect(() => () => editor.cancelActivity(), [editor]);
  return editor;
}
