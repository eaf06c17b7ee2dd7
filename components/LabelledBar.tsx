import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { ProgressBar } from './ProgressBar';
import { Row } from './Stack';
import { spacing } from '../consts/layout';
import type { AccentName } from '../consts/palette';

type Props = { label: string; value: string; fraction: number; accent: AccentName };

export function LabelledBar({ label, value, fraction, accent }: Props): ReactElement {
  return (
    <View accessible style={styles.container}>
      <Row spread wrap>
        <AppText variant="captionStrong">{label}</AppText>
        <AppText variant="caption" tone="secondary">
          {value}
        </AppText>
      </Row>
      <ProgressBar fraction={fraction} accent={accent} />
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.xs } });
