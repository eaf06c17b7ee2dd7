import CheckIcon from 'lucide-react-native/icons/check';
import XIcon from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, radii, spacing } from '../../consts/layout';
import type { AccentName } from '../../consts/palette';
import { useLayout } from '../../hooks/useLayout';
import { usePalette } from '../../hooks/usePalette';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

export type OptionState = 'idle' | 'selected' | 'correct' | 'incorrect' | 'dimmed';

const STATE_ACCENTS: Partial<Record<OptionState, AccentName>> = {
  selected: 'purple',
  correct: 'green',
  incorrect: 'red',
};

type Props = {
  letter: string;
  text: string;
  /** The language of `text`, for VoiceOver. */
  language: string;
  state: OptionState;
  isChosen: boolean;
  /** Undefined disables the option. */
  onPress?: () => void;
};

export function OptionButton({
  letter,
  text,
  language,
  state,
  isChosen,
  onPress,
}: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const { isShortWindow, isLargeWindow } = useLayout();
  const accentName = STATE_ACCENTS[state];
  const accent = accentName && palette.accents[accentName];
  const isGraded = state === 'correct' || state === 'incorrect';
  const colors = {
    backgroundColor: accent?.tint ?? palette.card,
    borderColor: accent?.fill ?? palette.border,
  };

  return (
    <Touchable
      role="radio"
      aria-checked={isChosen}
      aria-label={isGraded ? t(`question.option.${state}`, { text }) : text}
      accessibilityLanguage={language}
      disabled={!onPress}
      onPress={onPress}
      style={[
        styles.option,
        isShortWindow && styles.shortOption,
        isLargeWindow && styles.largeOption,
        colors,
      ]}
    >
      <View style={[styles.badge, { backgroundColor: accent?.text ?? palette.muted }]}>
        {isGraded ? (
          <Icon icon={state === 'correct' ? CheckIcon : XIcon} tone="inverse" size={18} />
        ) : (
          <AppText
            variant="captionStrong"
            tone={accent ? 'inverse' : 'secondary'}
            allowFontScaling={false}
          >
            {letter}
          </AppText>
        )}
      </View>
      <AppText variant="reading" tone={state === 'dimmed' ? 'secondary' : 'default'}>
        {text}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignItems: 'center',
    borderRadius: radii.pill,
    height: 30,
    justifyContent: 'center',
    width: 30,
  },
  option: {
    alignItems: 'center',
    borderRadius: radii.card,
    borderWidth: 1.5,
    flexDirection: 'row',
    gap: spacing.md,
    minHeight: MIN_TOUCH_SIZE,
    padding: spacing.md,
  },
  shortOption: { paddingVertical: 6 },
  largeOption: { padding: spacing.xl },
});
