import CircleMinus from 'lucide-react-native/icons/circle-minus';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactNode } from 'react';

import { useFormatter } from '../../ui/formatting/useFormatter';
import { Card } from '../../ui/layout/Card';
import { ListRow } from '../../ui/lists/ListRow';
import { ConfirmDialog } from '../../ui/modals/ConfirmDialog';
import type { ChartEditor } from './useChartEditor';

interface ChartActionsProps {
  editor: ChartEditor;
  onOpenTakes: () => void;
}

export function ChartActions({ editor, onOpenTakes }: ChartActionsProps): ReactNode {
  const { formatCount } = useFormatter();
  const [isConfirming, setIsConfirming] = useState(false);

  return (
    <>
      <Card isList>
        <ListRow
          icon={CircleMinus}
          title="Remove this note"
          haptic="impact"
          isDisabled={editor.isSaving}
          onPress={editor.removeSelectedNote}
        />
        <ListRow
          icon={RefreshCw}
          title="Replace from another take"
          subtitle="Open a take, then “Use as reference”"
          hasChevron
          onPress={onOpenTakes}
        />
        <ListRow
          icon={Trash2}
          title="Remove all notes"
          isDestructive
          isDisabled={editor.isSaving}
          onPress={() => setIsConfirming(true)}
        />
      </Card>
      <ConfirmDialog
        isVisible={isConfirming}
        onClose={() => setIsConfirming(false)}
        title={`Remove ${formatCount(editor.chart.notes.length, 'reference note')}?`}
        message="Your takes stay, but they will no longer show hits, misses or combos."
        confirmLabel="Remove all"
        isDestructive
        onConfirm={editor.removeAllNotes}
      />
    </>
  );
}
