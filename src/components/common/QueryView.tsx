import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { LoadingIndicator } from './LoadingIndicator';

type QueryViewProps<Data> = {
  query: { data: Data | undefined; isError: boolean; refetch: () => unknown };
  children: (data: Data) => ReactNode;
};

/** Renders `children` once `query` has data, and its loading or error state until then. */
export function QueryView<Data>({ query, children }: QueryViewProps<Data>) {
  if (query.data !== undefined) return children(query.data);
  return query.isError ? <LoadFailure onRetry={() => query.refetch()} /> : <LoadingIndicator />;
}

export function LoadFailure({ onRetry }: { onRetry: () => void }) {
  return (
    <EmptyState icon={TriangleAlert} message="This could not be shown. Your journal is unchanged.">
      <Button label="Try again" onPress={onRetry} />
    </EmptyState>
  );
}
