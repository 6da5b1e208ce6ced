import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useOpenLink } from '../../../state/useOpenLink';
import { Divider } from '../../../ui/lists/Divider';
import { ListRow } from '../../../ui/lists/ListRow';
import { Sheet } from '../../../ui/modals/Sheet';
import { Text } from '../../../ui/Text';
import { COLORS, SPACING } from '../../../ui/tokens';
import { LICENSED_WORKS } from './licensedWorks';

interface LicenseSheetProps {
  /** Null hides the sheet. */
  workName: string | null;
  onClose: () => void;
}

export function LicenseSheet({ workName, onClose }: LicenseSheetProps): ReactNode {
  const openLink = useOpenLink();
  const work = LICENSED_WORKS.find(({ name }) => name === workName);

  return (
    <Sheet isVisible={work !== undefined} title={work?.name} onClose={onClose}>
      {work && (
        <ListRow
          role="link"
          icon={ExternalLink}
          title="Source code"
          subtitle={work.sourceUrl.replace('https://', '')}
          onPress={() => openLink(work.sourceUrl)}
        />
      )}
      <Divider />
      {/* Separate paragraphs let a screen reader step through a long license. */}
      {work?.licenseText.split('\n\n').map((paragraph, index) => (
        <Text key={index} variant="small" color={COLORS.textSecondary} style={styles.paragraph}>
          {paragraph}
        </Text>
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  paragraph: { marginTop: SPACING.md },
});
