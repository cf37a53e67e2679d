import type { ReactElement } from 'react';
import { ListRow, type ListRowProps } from './ListRow';
import { Toggle, type ToggleProps } from './Toggle';

type SwitchRowProps = Pick<ListRowProps, 'subtitle' | 'icon' | 'iconColor' | 'leading'> &
  Omit<ToggleProps, 'label'> & { title: string };

export function SwitchRow({ value, onChange, isDisabled, ...row }: SwitchRowProps): ReactElement {
  return (
    <ListRow
      {...row}
      trailing={
        <Toggle label={row.title} value={value} onChange={onChange} isDisabled={isDisabled} />
      }
    />
  );
}
