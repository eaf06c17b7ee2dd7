import type { ReactElement } from 'react';

import { AppText } from './AppText';
import { RadioPills, type RadioPillsProps } from './RadioPills';
import { Stack } from './Stack';

/** The share of a row that its pills start from. The rest is for the gaps. */
const PILLS_WIDTH_PERCENT = 90;

/** A setting's label above one row of equal radio pills. */
export function ChoicePills<Value extends string | number>(
  props: RadioPillsProps<Value>,
): ReactElement {
  return (
    <Stack gap="sm">
      <AppText variant="bodyStrong">{props.label}</AppText>
      <RadioPills
        {...props}
        accent="green"
        minPillWidth={`${PILLS_WIDTH_PERCENT / props.choices.length}%`}
      />
    </Stack>
  );
}
