import RotateCwIcon from 'lucide-react-native/icons/rotate-cw';
import TriangleAlertIcon from 'lucide-react-native/icons/triangle-alert';
import XIcon from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Notice } from '../../components/Notice';
import { RoundButton } from '../../components/RoundButton';
import { spacing } from '../../consts/layout';
import { useGutters } from '../../hooks/useGutters';
import { usePalette } from '../../hooks/usePalette';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { quarantineNoticeDismissed } from '../../store/slices/noticesSlice';
import { retryWrites } from '../../store/thunks/storage';

/** Shows a failed write or a quarantined record above whichever screen is open. */
export function StorageNoticeFrame({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { card } = usePalette();
  const insets = useSafeAreaInsets();
  const gutters = useGutters();
  const hasWriteFailed = useAppSelector(state => state.notices.hasWriteFailed);
  const hasNotice = useAppSelector(state => state.notices.hasQuarantinedRecords) || hasWriteFailed;
  const screenInsets = useMemo(
    () => (hasNotice ? { ...insets, top: 0 } : insets),
    [hasNotice, insets],
  );

  return (
    <>
      {hasNotice && (
        <View style={[gutters, { backgroundColor: card, paddingTop: insets.top + spacing.sm }]}>
          {hasWriteFailed ? (
            <Notice
              isAlert
              accent="red"
              icon={TriangleAlertIcon}
              title={t('records.writeFailed.title')}
              message={t('records.writeFailed.message')}
              trailing={
                <RoundButton
                  plain
                  icon={RotateCwIcon}
                  label={t('common.retry')}
                  onPress={() => dispatch(retryWrites())}
                />
              }
            />
          ) : (
            <Notice
              isAlert
              accent="orange"
              icon={TriangleAlertIcon}
              title={t('records.quarantined.title')}
              message={t('records.quarantined.message')}
              trailing={
                <RoundButton
                  plain
                  icon={XIcon}
                  label={t('common.dismiss')}
                  onPress={() => dispatch(quarantineNoticeDismissed())}
                />
              }
            />
          )}
        </View>
      )}
      <SafeAreaInsetsContext value={screenInsets}>{children}</SafeAreaInsetsContext>
    </>
  );
}
