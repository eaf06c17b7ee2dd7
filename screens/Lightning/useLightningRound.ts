import { useEffect, useEffectEvent, useState } from 'react';

import { type AnsweredQuestion, countCorrectAnswers } from '../../domain/answeredQuestion';
import {
  type Countdown,
  getRemainingMs,
  pauseCountdown,
  resumeCountdown,
} from '../../domain/countdown';
import {
  drawLightningItems,
  LIGHTNING_DURATION_MS,
  type LightningItem,
} from '../../domain/lightning';
import { useAppStateChange } from '../../hooks/useAppStateChange';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectOpenQuestions } from '../../store/selectors/access';
import { recordAnswer } from '../../store/thunks/answers';

type LightningRoundState = {
  countdown: Countdown;
  item: LightningItem | undefined;
  itemIndex: number;
  score: number;
  answerItem(answerId: string, answer: AnsweredQuestion): boolean;
  showNextItem(): void;
  pauseRound(): void;
  resumeRound(): void;
};

export function useLightningRound(
  onFinish: (answers: AnsweredQuestion[]) => void,
): LightningRoundState {
  const dispatch = useAppDispatch();
  const { clock, random, playHaptic } = useServices();
  const pool = useAppSelector(selectOpenQuestions);
  const [items, setItems] = useState(() => drawLightningItems(pool, random));
  const [itemIndex, setItemIndex] = useState(0);
  const [answers, setAnswers] = useState<AnsweredQuestion[]>([]);
  const [countdown, setCountdown] = useState<Countdown>(() => ({
    remainingMs: LIGHTNING_DURATION_MS,
    resumedAtMs: clock.getMonotonicMs(),
  }));
  const item = items[itemIndex];

  const finishRound = useEffectEvent(() => onFinish(answers));
  useEffect(() => {
    if (countdown.resumedAtMs === null) return;
    const timer = setTimeout(
      () => finishRound(),
      getRemainingMs(countdown, clock.getMonotonicMs()),
    );
    return () => clearTimeout(timer);
  }, [clock, countdown]);

  function answerItem(answerId: string, answer: AnsweredQuestion): boolean {
    // A tap can arrive after the clock reaches 0 and before the timer ends the round.
    if (getRemainingMs(countdown, clock.getMonotonicMs()) === 0) return false;
    const { question, verdict } = answer;
    const correct = verdict === 'correct';
    const isTrueFalse = item?.proposedIndex !== null;
    const isRecorded = dispatch(
      recordAnswer({ answerId, question, mode: 'lightning', correct, isTrueFalse }),
    );
    if (!isRecorded) return false;
    setAnswers([...answers, answer]);
    playHaptic(correct ? 'success' : 'error');
    return true;
  }

  /** Moves to the first unanswered item, and draws from `pool` again when `items` is exhausted. */
  function showNextItem(): void {
    if (answers.length === items.length) setItems([...items, ...drawLightningItems(pool, random)]);
    setItemIndex(answers.length);
  }

  function pauseRound(): void {
    setCountdown(pauseCountdown(countdown, clock.getMonotonicMs()));
    showNextItem();
  }

  function resumeRound(): void {
    setCountdown(resumeCountdown(countdown, clock.getMonotonicMs()));
  }

  useAppStateChange(isActive => {
    if (!isActive) pauseRound();
  });

  return {
    countdown,
    item,
    itemIndex,
    score: countCorrectAnswers(answers),
    answerItem,
    showNextItem,
    pauseRound,
    resumeRound,
  };
}
