import { useMutation } from '@tanstack/react-query';
import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useShowNotice } from '../../state/useNotice';
import { useServices } from '../../state/useServices';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { GUTTER_PT } from '../../ui/tokens';

/** The list is bundled, so only opening an entry needs a connection. */
export function PromotedAppList(): ReactNode {
  const services = useServices();
  const showNotice = useShowNotice();
  const { mutate: openLink } = useMutation({
    mutationFn: async (url: string) => {
      if (await services.isOnline()) await services.openUrl(url);
      else showNotice({ type: 'error', message: 'Not available offline' });
    },
    onError: () => showNotice({ type: 'error', message: 'That link didn’t open. Try again.' }),
  });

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
            onPress={() => openLink(url)}
          />
        ))}
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  list: { padding: GUTTER_PT },
});
