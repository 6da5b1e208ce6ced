import { useRouter } from 'expo-router';
import Info from 'lucide-react-native/icons/info';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Music from 'lucide-react-native/icons/music';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '../../state/useServices';
import { Card } from '../../ui/layout/Card';
import { ListRow } from '../../ui/lists/ListRow';
import { Text } from '../../ui/Text';
import { COLORS, SPACING } from '../../ui/tokens';
import { CreditsSheet } from './CreditsSheet';
import { PrivacySheet } from './PrivacySheet';

export function AboutSection(): ReactNode {
  const router = useRouter();
  const { appVersion, buildNumber } = useServices().deviceInfo;
  const [visibleSheet, setVisibleSheet] = useState<'privacy' | 'credits' | null>(null);
  const closeSheet = (): void => setVisibleSheet(null);

  return (
    <>
      <Card isList>
        <ListRow
          icon={ShieldCheck}
          title="Privacy and ads"
          hasChevron
          onPress={() => setVisibleSheet('privacy')}
        />
        <ListRow
          icon={Music}
          title="Sound credits"
          hasChevron
          onPress={() => setVisibleSheet('credits')}
        />
        <ListRow
          icon={LayoutGrid}
          title="More apps"
          hasChevron
          onPress={() => router.navigate('/more-apps')}
        />
        <ListRow icon={Info} title="Version" value={`${appVersion} (build ${buildNumber})`} />
      </Card>
      <Text variant="small" color={COLORS.textSecondary} align="center" style={styles.privacyNote}>
        This app collects no personal data.
      </Text>
      <PrivacySheet isVisible={visibleSheet === 'privacy'} onClose={closeSheet} />
      <CreditsSheet isVisible={visibleSheet === 'credits'} onClose={closeSheet} />
    </>
  );
}

const styles = StyleSheet.create({
  privacyNote: { marginTop: SPACING.md },
});
