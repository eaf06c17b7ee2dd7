import { type ReactElement, useMemo } from 'react';
import { Text, type TextStyle } from 'react-native';
import Markdown, { MarkdownIt, type RenderRules } from 'react-native-markdown-display';

import { radii, spacing } from '../../consts/layout';
import type { Palette } from '../../consts/palette';
import { fonts, textStyles } from '../../consts/typography';
import { usePalette } from '../../hooks/usePalette';

/** The default parser's typographer would turn the "(c)" of a citation into a copyright sign. */
const markdownParser = MarkdownIt({ typographer: false });

const RENDER_RULES: RenderRules = {
  textgroup: (node, children, _, styles) => (
    <Text key={node.key} accessibilityLanguage="en-US" style={styles.textgroup}>
      {children}
    </Text>
  ),
};

function createMarkdownStyles({ text, border, accents }: Palette): Record<string, TextStyle> {
  const listMarker = {
    color: accents.teal.text,
    fontFamily: fonts.semiBold,
    marginLeft: 0,
    marginRight: spacing.sm,
  };
  const cell = { ...textStyles.body, fontSize: 14, lineHeight: 19, padding: spacing.sm };
  return {
    body: { ...textStyles.reading, fontSize: 17, lineHeight: 25, color: text, gap: spacing.md },
    paragraph: { marginTop: 0, marginBottom: 0 },
    strong: { fontFamily: fonts.semiBold, fontWeight: 'normal' },
    bullet_list: { gap: spacing.sm },
    ordered_list: { gap: spacing.sm },
    bullet_list_icon: listMarker,
    ordered_list_icon: listMarker,
    blockquote: {
      ...textStyles.reading,
      backgroundColor: accents.teal.tint,
      borderLeftWidth: 0,
      borderRadius: radii.dialog,
      marginLeft: 0,
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.md,
    },
    table: { borderColor: border, borderRadius: spacing.sm, overflow: 'hidden' },
    thead: { backgroundColor: accents.teal.tint },
    tr: { borderColor: border },
    th: { ...cell, color: accents.teal.text, fontFamily: fonts.semiBold },
    td: cell,
  };
}

export function LessonMarkdown({ text }: { text: string }): ReactElement | null {
  const palette = usePalette();
  const markdownStyles = useMemo(() => createMarkdownStyles(palette), [palette]);
  if (text === '') return null;
  return (
    <Markdown markdownit={markdownParser} rules={RENDER_RULES} style={markdownStyles}>
      {text}
    </Markdown>
  );
}
