import sailboat from '@iconify-icons/game-icons/sailboat';
import type { PropsWithChildren, ReactElement } from 'react';
import { EmptyState } from '../Common/EmptyState';

export function NoBuilderBase({ children }: PropsWithChildren): ReactElement {
  return (
    <EmptyState
      glyph={sailboat}
      title="No Builder Base yet"
      message="It appears with your first import after you sail there."
    >
      {children}
    </EmptyState>
  );
}
