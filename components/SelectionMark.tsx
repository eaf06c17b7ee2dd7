import CheckIcon from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { radii } from '../consts/layout';
import type { AccentName } from '../consts/palette';
import { usePalette } from '../hooks/usePalette';

type Props = { selected: boolean; shape: 'radio' | 'checkbox'; accent?: AccentName };

export function SelectionMark({ selected, shape, accent = 'green' }: Props): ReactElement {
  const palette = usePalette();
  const color = selected ? palette.accents[accent].text : palette.accents.gray.fill;
  return (
    <View
      style={[
        styles.mark,
        shape === 'radio' && styles.round,
        { borderColor: color },
        selected && { backgroundColor: color },
      ]}
    >
      {selected && <Icon icon={CheckIcon} tone="inverse" size={16} />}
    </View>
  );
}

const styles = StyleSheet.create({
  mark: {
    alignItems: 'center',
    borderRadius: 7,
    borderWidth: 1.5,
    height: 24,
    justifyContent: 'center',
    width: 24,
  },
  round: { borderRadius: radii.pill },
});
