import { Switch } from '@rneui/themed';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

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
    <View>
      {/* The native switch ignores hitSlop and aria-label. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        hitSlop={spacing.md}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={StyleSheet.absoluteFill}
      />
      <Switch
        accessibilityLabel={rowProps.title}
        value={value}
        disabled={disabled}
        onValueChange={onChange}
      />
    </View>
  );
  return <ListRow {...rowProps} trailing={control} />;
}
