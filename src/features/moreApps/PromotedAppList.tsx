import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useOpenLink } from '../../state/useOpenLink';
import { useServices } from '../../state/useServices';
import { Card } from '../../ui/layout/Card';
import { ListRow } from '../../ui/lists/ListRow';
import { GUTTER_PT } from '../../ui/tokens';

/** The list is bundled, so only opening an entry needs a connection. */
export function PromotedAppList(): ReactNode {
  const { promotedApps } = useServices();
  const openLink = useOpenLink();

  return (
    <ScrollView contentContainerStyle={styles.list}>
      <Card isList>
        {promotedApps.map(({ name, description, url }) => (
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
