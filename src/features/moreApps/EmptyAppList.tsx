import { useQuery } from '@tanstack/react-query';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';

import { useServices } from '../../state/useServices';
import { StatusView } from '../../ui/display/StatusView';

export function EmptyAppList(): ReactNode {
  const services = useServices();
  const onlineQuery = useQuery({ queryKey: ['isOnline'], queryFn: () => services.isOnline() });

  if (onlineQuery.isPending) return <StatusView status="loading" />;
  if (onlineQuery.data === false) {
    return (
      <StatusView
        status="error"
        icon={WifiOff}
        title="Not available offline"
        message="Links to other apps need a connection. Everything else works without one."
        actions={[{ label: 'Try again', onPress: () => void onlineQuery.refetch() }]}
      />
    );
  }
  return (
    <StatusView
      status="empty"
      icon={LayoutGrid}
      title="No other apps yet"
      message="When we release another app, you’ll find it here."
    />
  );
}
