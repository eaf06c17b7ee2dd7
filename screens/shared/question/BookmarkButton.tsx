import BookmarkIcon from 'lucide-react-native/icons/bookmark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RoundButton } from '../../../components/RoundButton';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectIsBookmarked } from '../../../store/selectors/queues';
import { toggleBookmark } from '../../../store/thunks/answers';

export function BookmarkButton({ questionId }: { questionId: string }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isBookmarked = useAppSelector(state => selectIsBookmarked(state, questionId));
  return (
    <RoundButton
      icon={BookmarkIcon}
      label={t(isBookmarked ? 'question.removeBookmark' : 'question.bookmark')}
      activeAccent={isBookmarked ? 'blue' : undefined}
      onPress={() => dispatch(toggleBookmark(questionId))}
    />
  );
}
