import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { Celebration } from './Celebration';
import { IconDisc } from './IconDisc';
import { Stack } from './Stack';
import type { AreaStyle } from '../consts/areas';
import { COLUMN_MAX_WIDTH, DIALOG_MAX_WIDTH, spacing } from '../consts/layout';
import { useLayout } from '../hooks/useLayout';

/** The upper half circle, so that no particle crosses the title below the icon. */
const CELEBRATION_ARC_DEGREES = 180;

type Props = AreaStyle & {
  title: string;
  message?: string;
  /** Wraps the icon in Celebration. */
  hasCelebration?: boolean;
  children?: ReactNode;
};

/** The centered icon, title and message of an empty, locked, error or finished state. */
export function StateMessage({
  icon,
  accent,
  title,
  message,
  hasCelebration,
  children,
}: Props): ReactElement {
  const { isShortWindow } = useLayout();
  const disc = <IconDisc icon={icon} accent={accent} size={isShortWindow ? 42 : 68} />;
  return (
    <Stack
      centered
      gap={isShortWindow ? 'xs' : 'sm'}
      style={[styles.container, isShortWindow && styles.shortContainer]}
    >
      {hasCelebration ? (
        <Celebration arcDegrees={CELEBRATION_ARC_DEGREES}>{disc}</Celebration>
      ) : (
        disc
      )}
      <AppText role="heading" variant="number" centered>
        {title}
      </AppText>
      {message !== undefined && (
        <AppText tone="secondary" centered>
          {message}
        </AppText>
      )}
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'center', maxWidth: DIALOG_MAX_WIDTH, padding: spacing.lg },
  shortContainer: { maxWidth: COLUMN_MAX_WIDTH, paddingVertical: 0 },
});
