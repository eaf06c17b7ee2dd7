import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../../components/AppText';
import { Row, Stack } from '../../../components/Stack';
import { StatusPill } from '../../../components/StatusPill';
import type { GlossaryTerm } from '../../../domain/reference/types';

const LANGUAGES = [
  { locale: 'en', accent: 'blue' },
  { locale: 'es', accent: 'teal' },
] as const;

/** The term and its definition in both languages, whatever the interface language is. */
export function TermDefinition({ term }: { term: GlossaryTerm }): ReactElement {
  const { t } = useTranslation();
  return (
    <Stack>
      {LANGUAGES.map(({ locale, accent }) => (
        <Stack key={locale} gap="xs">
          <Row spread>
            <AppText variant="heading" tone={accent} accessibilityLanguage={`${locale}-US`}>
              {term.term[locale]}
            </AppText>
            <Row>
              <StatusPill text={t(`reference.glossary.languageCode.${locale}`)} accent={accent} />
            </Row>
          </Row>
          <AppText accessibilityLanguage={`${locale}-US`}>{term.definition[locale]}</AppText>
        </Stack>
      ))}
    </Stack>
  );
}
