import type { LucideIcon } from 'lucide-react-native';
import InfoIcon from 'lucide-react-native/icons/info';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { radii, spacing } from '../consts/layout';
import type { AccentName } from '../consts/palette';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { usePalette } from '../hooks/usePalette';

type Props = {
  accent: AccentName;
  icon?: LucideIcon;
  title?: string;
  message?: string;
  /** Announces the notice to a screen reader when it appears. */
  isAlert?: boolean;
  trailing?: ReactNode;
};

export function Notice({
  accent,
  icon = InfoIcon,
  title,
  message,
  isAlert,
  trailing,
}: Props): ReactElement {
  const { tint } = usePalette().accents[accent];
  useAnnouncement(isAlert ? [title, message].filter(Boolean).join('. ') : null);
  return (
    <View role={isAlert ? 'alert' : undefined} style={[styles.notice, { backgroundColor: tint }]}>
      <Icon icon={icon} tone={accent} />
      <View style={styles.text}>
        {title !== undefined && (
          <AppText variant="bodyStrong" tone={accent}>
            {title}
          </AppText>
        )}
        {message !== undefined && <AppText variant="caption">{message}</AppText>}
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    alignItems: 'center',
    borderRadius: radii.card,
    flexDirection: 'row',
    gap: spacing.md,
    padding: spacing.md,
  },
  text: { flex: 1, gap: 2 },
});
