import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from './AppText';
import { PILL_LINK_HEIGHT } from './PillLink';
import { Row, Stack } from './Stack';
import { spacing } from '../consts/layout';
import { textStyles } from '../consts/typography';

type Props = {
  title: string;
  /** A PillLink. It adds no height to the title row, so sections in adjacent panes align. */
  trailing?: ReactNode;
  children: ReactNode;
};

export function TitledSection({ title, trailing, children }: Props): ReactElement {
  return (
    <Stack gap="sm">
      <Row spread wrap style={styles.titleRow}>
        <AppText role="heading" variant="heading">
          {title}
        </AppText>
        {trailing && <Row style={styles.trailing}>{trailing}</Row>}
      </Row>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  titleRow: { rowGap: spacing.sm },
  trailing: {
    flexShrink: 1,
    marginVertical: (textStyles.heading.lineHeight - PILL_LINK_HEIGHT) / 2,
  },
});
