import { Switch } from '@rneui/themed';
import type { ReactElement } from 'react';

import { ListRow } from './ListRow';
import type { AreaStyle } from '../consts/areas';
import { spacing } from '../consts/layout';

type Props = {
  title: string;
  subtitle: string;
  leading: AreaStyle;
  value: boolean;
  disabled?: boolean;
  onChange: (value: boolean) => void;
};

export function SwitchRow({ value, disabled, onChange, ...rowProps }: Props): ReactElement {
  const control = (
    <Switch
      aria-label={rowProps.title}
      hitSlop={spacing.md}
      value={value}
      disabled={disabled}
      onValueChange={onChange}
    />
  );
  return <ListRow {...rowProps} trailing={control} />;
}
