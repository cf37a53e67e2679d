import type { ReactElement } from 'react';
import { Switch } from 'react-native-paper';
import { colors } from '../../theme/colors';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<ListRowProps, 'subtitle' | 'icon' | 'iconColor' | 'leading'> {
  title: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

export function SwitchRow({ value, onChange, isDisabled, ...row }: SwitchRowProps): ReactElement {
  return (
    <ListRow
      {...row}
      trailing={
        <Switch
          aria-label={row.title}
          value={value}
          onValueChange={onChange}
          disabled={isDisabled}
          color={colors.accent}
          hitSlop={12}
        />
      }
    />
  );
}
