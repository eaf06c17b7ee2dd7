import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OptionButton, type OptionState } from './OptionButton';
import { spacing } from '../../consts/layout';
import { OPTION_LETTERS } from '../../domain/types/content';

type Props = {
  options: readonly string[];
  /** The language of `options`, when it is not English. */
  language?: string;
  /** Indexes into `options`, in display order. */
  optionOrder: readonly number[];
  chosenIndex: number | null;
  /** Reveals the answer and disables the options. */
  correctIndex?: number;
  onChoose?: (optionIndex: number) => void;
};

function getOptionState(optionIndex: number, { chosenIndex, correctIndex }: Props): OptionState {
  if (correctIndex === undefined) return optionIndex === chosenIndex ? 'selected' : 'idle';
  if (optionIndex === correctIndex) return 'correct';
  return optionIndex === chosenIndex ? 'incorrect' : 'dimmed';
}

export function OptionList(props: Props): ReactElement {
  const { options, language = 'en-US', optionOrder, chosenIndex, correctIndex, onChoose } = props;
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('question.options')} style={styles.list}>
      {optionOrder.map((optionIndex, displayIndex) => (
        <OptionButton
          key={displayIndex}
          letter={OPTION_LETTERS.charAt(displayIndex)}
          text={options[optionIndex] ?? ''}
          language={language}
          state={getOptionState(optionIndex, props)}
          isChosen={optionIndex === chosenIndex}
          onPress={onChoose && correctIndex === undefined ? () => onChoose(optionIndex) : undefined}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.sm } });
