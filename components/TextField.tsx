import { Input, type InputProps } from '@rneui/themed';
import { type ReactElement, useState } from 'react';

import { AppText } from './AppText';
import { Stack } from './Stack';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { usePalette } from '../hooks/usePalette';

type Props = Omit<InputProps, 'label' | 'ref'> & { label: string };

export function TextField({ label, ...inputProps }: Props): ReactElement {
  const { accents } = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  useAnnouncement(inputProps.errorMessage ?? null);
  const highlight = inputProps.errorMessage ? accents.red : isFocused && accents.blue;
  return (
    <Stack gap="xs">
      <AppText variant="captionStrong">{label}</AppText>
      <Input
        aria-label={label}
        autoCorrect={false}
        disableFullscreenUI
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        inputContainerStyle={highlight ? { borderColor: highlight.text } : {}}
        {...inputProps}
      />
    </Stack>
  );
}
