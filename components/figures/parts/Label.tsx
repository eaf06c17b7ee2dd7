import type { ReactElement } from 'react';
import { G, Text, type TextAnchor } from 'react-native-svg';

import type { Point } from './geometry';
import type { AccentName } from '../../../consts/palette';
import { fonts } from '../../../consts/typography';
import { usePalette } from '../../../hooks/usePalette';

const LINE_HEIGHT = 14;

type LabelProps = Point & {
  title?: string;
  text?: string;
  anchor?: TextAnchor;
  accent?: AccentName;
};

/** A semibold `title` above regular `text`. Both split at `\n`; `y` is the first baseline. */
export function Label({ x, y, title, text, anchor = 'middle', accent }: LabelProps): ReactElement {
  const palette = usePalette();
  const titleColor = accent ? palette.accents[accent].text : palette.text;
  const titleLines = title?.split('\n') ?? [];
  const lines = [...titleLines, ...(text?.split('\n') ?? [])];

  return (
    <G>
      {lines.map((line, lineIndex) => {
        const isTitle = lineIndex < titleLines.length;
        return (
          <Text
            key={lineIndex}
            x={x}
            y={y + lineIndex * LINE_HEIGHT}
            textAnchor={anchor}
            fontSize={12}
            fontFamily={isTitle ? fonts.semiBold : fonts.regular}
            fill={isTitle ? titleColor : palette.secondaryText}
          >
            {line}
          </Text>
        );
      })}
    </G>
  );
}
