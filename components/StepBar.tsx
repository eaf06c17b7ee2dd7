import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { ProgressBar } from './ProgressBar';
import { Row } from './Stack';
import type { AccentName } from '../consts/palette';

type Props = { fraction: number; text: string; accent: AccentName };

/** A flow's progress, for its header. */
export function StepBar({ fraction, text, accent }: Props): ReactElement {
  return (
    <Row gap="md">
      <View style={styles.bar}>
        <ProgressBar fraction={fraction} accent={accent} />
      </View>
      <AppText variant="caption" tone="secondary">
        {text}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({ bar: { flex: 1 } });
