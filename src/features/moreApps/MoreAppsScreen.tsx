import { useMutation, useQuery } from '@tanstack/react-query';
import ExternalLink from 'lucide-react-native/icons/external-link';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useShowNotice } from '../../state/useNotice';
import { useServices } from '../../state/useServices';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { StatusView } from '../../ui/StatusView';
import { GUTTER_PT } from '../../ui/tokens';

export function MoreAppsScreen(): ReactNode {
  return (
    <Screen header={<ScreenHeader title="More apps" />}>
      <MoreAppsContent />
    </Screen>
  );
}

function MoreAppsContent(): ReactNode {
  const services = useServices();
  const showNotice = useShowNotice();
  const onlineQuery = useQuery({ queryKey: ['isOnline'], queryFn: () => services.isOnline() });
  const openLink = useMutation({
    mutationFn: async (url: string) => {
      // The connection can have dropped since the screen opened.
      const { data: isOnline } = await onlineQuery.refetch();
      if (isOnline !== false) await services.openUrl(url);
    },
    onError: () => showNotice({ type: 'error', message: 'That link didn’t open. Try again.' }),
  });

  if (onlineQuery.isPending) return <StatusView status="loading" />;
  if (onlineQuery.data === false) {
    return (
      <StatusView
        status="error"
        icon={WifiOff}
        title="Not available offline"
        message="Connect to the internet to see more apps. Everything else works without it."
        actions={[{ label: 'Try again', onPress: onlineQuery.refetch }]}
      />
    );
  }
  if (services.promotedApps.length === 0) {
    return (
      <StatusView
        status="empty"
        icon={LayoutGrid}
        title="No other apps yet"
        message="When we release another app, you’ll find it here."
      />
    );
  }
  return (
    <ScrollView contentContainerStyle={styles.list}>
      <Card isList>
        {services.promotedApps.map(({ name, description, url }) => (
          <ListRow
            key={url}
            role="link"
            icon={ExternalLink}
            title={name}
            subtitle={description}
            onPress={() => openLink.mutate(url)}
          />
        ))}
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { padding: GUTTER_PT },
});
