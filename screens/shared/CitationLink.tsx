import ScaleIcon from 'lucide-react-native/icons/scale';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkButton } from './LinkButton';
import { AppText } from '../../components/AppText';
import { Dialog } from '../../components/overlays/Dialog';
import { useSheetSetter } from '../../components/overlays/SheetProvider';
import { PillLink } from '../../components/PillLink';
import { StatusPill } from '../../components/StatusPill';
import { useAppSelector } from '../../store/hooks';
import { selectCatalog } from '../../store/selectors/base';

type Props = { citation: string; isRelated?: boolean };

/** A citation's pill, which opens its summary and official link. */
export function CitationLink({ citation, isRelated }: Props): ReactElement {
  const { t } = useTranslation();
  const details = useAppSelector(selectCatalog).citations[citation];
  const setSheet = useSheetSetter();
  const text = isRelated ? t('question.relatedRule', { citation }) : citation;
  const pillProps = { text, icon: ScaleIcon, accent: isRelated ? 'gray' : 'blue' } as const;

  if (!details) return <StatusPill {...pillProps} />;
  const sheet = (
    <Dialog
      isSheet
      title={citation}
      onClose={() => setSheet(null)}
      footer={<LinkButton title={t('question.openSource')} url={details.url} />}
    >
      <AppText variant="bodyStrong" tone="blue" accessibilityLanguage="en-US">
        {details.title}
      </AppText>
      <AppText variant="reading" accessibilityLanguage="en-US">
        {details.summary}
      </AppText>
      <AppText variant="caption" tone="secondary">
        {t(isRelated ? 'question.relatedRuleNote' : 'question.summaryNote')}
      </AppText>
    </Dialog>
  );
  return <PillLink {...pillProps} onPress={() => setSheet(sheet)} />;
}
