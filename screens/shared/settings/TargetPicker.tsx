import AirVentIcon from 'lucide-react-native/icons/air-vent';
import AwardIcon from 'lucide-react-native/icons/award';
import FactoryIcon from 'lucide-react-native/icons/factory';
import RefrigeratorIcon from 'lucide-react-native/icons/refrigerator';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { SelectionMark } from '../../../components/SelectionMark';
import { TitledSection } from '../../../components/TitledSection';
import type { AreaStyle } from '../../../consts/areas';
import { type Target, TARGETS } from '../../../domain/types/settings';
import { useAppDispatch, useAppSelector } from '../../../store/hooks';
import { selectTarget } from '../../../store/selectors/base';
import { settingsChanged } from '../../../store/slices/settingsSlice';

const TARGET_STYLES: Record<Target, AreaStyle> = {
  t1: { icon: RefrigeratorIcon, accent: 'teal' },
  t2: { icon: AirVentIcon, accent: 'blue' },
  t3: { icon: FactoryIcon, accent: 'orange' },
  universal: { icon: AwardIcon, accent: 'purple' },
};

export function TargetPicker(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const selectedTarget = useAppSelector(selectTarget);
  return (
    <TitledSection title={t('settings.target')}>
      <View role="radiogroup" aria-label={t('settings.target')}>
        <RowGroup>
          {TARGETS.map(target => (
            <ListRow
              key={target}
              role="radio"
              aria-checked={target === selectedTarget}
              leading={TARGET_STYLES[target]}
              title={t(`common.exam.${target}`)}
              subtitle={t(`settings.targetHint.${target}`)}
              trailing={<SelectionMark shape="radio" selected={target === selectedTarget} />}
              onPress={() => dispatch(settingsChanged({ target }))}
            />
          ))}
        </RowGroup>
      </View>
      <AppText variant="caption" tone="secondary">
        {t('settings.targetNote')}
      </AppText>
    </TitledSection>
  );
}
