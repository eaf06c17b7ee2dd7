import { memo, type ReactElement } from 'react';

import { Figure } from '../../components/figures/Figure';
import { useAppSelector } from '../../store/hooks';
import { selectCatalog } from '../../store/selectors/base';

export const LessonFigure = memo(function LessonFigure({
  figureId,
}: {
  figureId: string;
}): ReactElement {
  const figure = useAppSelector(selectCatalog).figures.find(({ id }) => id === figureId);
  return <Figure figureId={figureId} description={figure?.description ?? ''} />;
});
