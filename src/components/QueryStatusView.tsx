import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { StatusView } from '../ui/display/StatusView';

interface QueryStatusViewProps {
  queries: readonly UseQueryResult[];
  /** Completes "Loading ..." and "Couldn’t load ...". */
  subject: string;
}

/** Replaces content whose queries are loading, or offers to repeat them after a failure. */
export function QueryStatusView({ queries, subject }: QueryStatusViewProps): ReactNode {
  const failedQueries = queries.filter((query) => query.isError);
  if (failedQueries.length === 0) {
    return <StatusView status="loading" label={`Loading ${subject}`} />;
  }
  return (
    <StatusView
      status="error"
      title={`Couldn’t load ${subject}`}
      message="Nothing was changed. Try again, or restart the app."
      actions={[
        {
          label: 'Try again',
          onPress: () => failedQueries.forEach((query) => void query.refetch()),
        },
      ]}
    />
  );
}
