import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionBar } from '../../../components/layout/ActionBar';
import { Screen } from '../../../components/layout/Screen';
import { ScreenHeader } from '../../../components/layout/ScreenHeader';
import { ScrollBody } from '../../../components/layout/ScrollBody';
import { PillButton } from '../../../components/PillButton';
import { StateMessage } from '../../../components/StateMessage';
import { AREAS } from '../../../consts/areas';
import { useAppNavigation } from '../../../hooks/useAppNavigation';

type Props = {
  area: 'practice' | 'review' | 'weakSpots';
  title: string;
  message: string;
  buttonTitle: string;
};

/** Shown when `area` has no question to serve. Its button opens the Practice tab. */
export function EmptyQueueScreen({ area, title, message, buttonTitle }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Screen isColumn>
      <ScreenHeader
        title={t(`common.area.${area}`)}
        accent={AREAS[area].accent}
        onClose={navigation.goBack}
      />
      <ScrollBody centered>
        <StateMessage {...AREAS[area]} title={title} message={message} />
      </ScrollBody>
      <ActionBar>
        <PillButton
          title={buttonTitle}
          onPress={() => navigation.popTo('Tabs', { screen: 'Practice' })}
        />
      </ActionBar>
    </Screen>
  );
}
