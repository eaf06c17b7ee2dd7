import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { radii } from '../consts/layout';
import type { AccentName } from '../consts/palette';
import { usePalette } from '../hooks/usePalette';

type Props = { text: string; accent: AccentName; icon?: LucideIcon };

export function StatusPill({ text, accent, icon }: Props): ReactElement {
  const { tint } = usePalette().accents[accent];
  return (
    <View style={[styles.pill, { backgroundColor: tint }]}>
      {icon && <Icon icon={icon} tone={accent} size={14} />}
      <AppText variant="smallStrong" tone={accent}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignItems: 'center',
    borderRadius: radii.card,
    flexDirection: 'row',
    flexShrink: 1,
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: 5,
  },
});
