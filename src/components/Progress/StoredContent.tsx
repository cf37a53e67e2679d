import type { ReactNode } from 'react';
import type { StoredData } from '../../hooks/useStoredData';
import { Banner } from '../Common/Banner';
import { Skeleton } from '../Common/Skeleton';

interface StoredContentProps<Data> {
  result: StoredData<Data>;
  /** Starts the error message, such as "Your history". */
  subject: string;
  skeleton?: ReactNode;
  children?: (data: Data) => ReactNode;
}

/** Renders the loading and error states of data that is read on demand. */
export function StoredContent<Data>({
  result,
  subject,
  skeleton = <Skeleton rowCount={2} />,
  children,
}: StoredContentProps<Data>): ReactNode {
  switch (result.status) {
    case 'loading':
      return skeleton;
    case 'failed':
      return (
        <Banner tone="danger" action={{ label: 'Try again', onPress: result.reload }}>
          {subject} could not be read from this phone.
        </Banner>
      );
    case 'ready':
      return children?.(result.data);
  }
}
