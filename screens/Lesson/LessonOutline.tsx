import CheckIcon from 'lucide-react-native/icons/check';
import CircleIcon from 'lucide-react-native/icons/circle';
import type { ReactElement } from 'react';

import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { AREAS, type AreaStyle } from '../../consts/areas';
import type { LessonCard } from '../../domain/lessonCards';

type Props = { cards: LessonCard[]; cardIndex: number; onSelect: (cardIndex: number) => void };

export function LessonOutline({ cards, cardIndex, onSelect }: Props): ReactElement {
  function getMarker(index: number): AreaStyle {
    if (index < cardIndex) return { icon: CheckIcon, accent: 'green' };
    return index === cardIndex ? AREAS.learn : { icon: CircleIcon, accent: 'gray' };
  }

  return (
    <RowGroup>
      {cards.map((card, index) => (
        <ListRow
          key={index}
          title={card.heading}
          tone={index === cardIndex ? 'teal' : 'default'}
          leading={getMarker(index)}
          onPress={() => onSelect(index)}
        />
      ))}
    </RowGroup>
  );
}
