import XIcon from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { RoundButton } from '../../components/RoundButton';
import { radii, spacing } from '../../consts/layout';
import { usePalette } from '../../hooks/usePalette';
import { useAppDispatch } from '../../store/hooks';
import { settingsChanged } from '../../store/slices/settingsSlice';

/** The short disclaimer. It has no icon and less padding than Notice, so that the tiles still fit. */
export function DisclaimerBanner(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { tint } = usePalette().accents.blue;
  return (
    <View style={[styles.banner, { backgroundColor: tint }]}>
      <AppText variant="caption" style={styles.text}>
        {t('legal.shortDisclaimer')}
      </AppText>
      <RoundButton
        plain
        icon={XIcon}
        label={t('common.dismiss')}
        onPress={() => dispatch(settingsChanged({ disclaimerSeen: true }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignItems: 'center',
    borderRadius: radii.card,
    flexDirection: 'row',
    padding: spacing.xs,
    paddingLeft: spacing.md,
  },
  text: { flex: 1 },
});
