import type { ReactNode } from 'react';

import { useServices } from '../../state/useServices';
import { Screen } from '../../ui/layout/Screen';
import { ScreenHeader } from '../../ui/layout/ScreenHeader';
import { EmptyAppList } from './EmptyAppList';
import { PromotedAppList } from './PromotedAppList';

export function MoreAppsScreen(): ReactNode {
  const { promotedApps } = useServices();
  return (
    <Screen header={<ScreenHeader title="More apps" />}>
      {promotedApps.length === 0 ? <EmptyAppList /> : <PromotedAppList />}
    </Screen>
  );
}
