import type { ComponentProps, ReactElement } from 'react';
import { Banner } from './Banner';

export function OfflineBanner(
  props: Pick<ComponentProps<typeof Banner>, 'children' | 'action'>,
): ReactElement {
  return <Banner tone="warning" icon="cloud-off-outline" title="Needs connection." {...props} />;
}
