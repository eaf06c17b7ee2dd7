import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import type { AreaStyle } from '../consts/areas';
import { radii } from '../consts/layout';
import { usePalette } from '../hooks/usePalette';

type Props = AreaStyle & { size?: number };

export function IconDisc({ icon, accent, size = 42 }: Props): ReactElement {
  const { tint } = usePalette().accents[accent];
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor: tint }]}>
      <Icon icon={icon} tone={accent} size={Math.round(size * 0.48)} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', borderRadius: radii.pill, justifyContent: 'center' },
});
