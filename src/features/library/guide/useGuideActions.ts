import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { ButtonProps } from '../../../ui/buttons/Button';
import { getGuideLayout } from './getGuideLayout';

/** Returns the buttons that follow Import while the Library is empty. */
export function useGuideActions(
  onImportSample: () => void,
  onOpenMoreApps: () => void,
): ButtonProps[] {
  const isLargeWindow = getGuideLayout(useWindowDimensions()) === 'cards';
  return [
    { label: 'Try the sample song', variant: 'secondary', onPress: onImportSample },
    {
      label: 'More apps',
      variant: 'quiet',
      icon: LayoutGrid,
      onPress: onOpenMoreApps,
      style: isLargeWindow ? styles.fullWidth : styles.contentWidth,
    },
  ];
}

const styles = StyleSheet.create({
  fullWidth: { width: '100%' },
  contentWidth: { alignSelf: 'center' },
});
