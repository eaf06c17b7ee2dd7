import ExternalLinkIcon from 'lucide-react-native/icons/external-link';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../components/Notice';
import { PillButton } from '../../components/PillButton';
import { Stack } from '../../components/Stack';
import { useServices } from '../../hooks/useServices';

type Props = { title: string; url: string; variant?: 'primary' | 'secondary' };

/** Opens `url` in another app, and shows the address when none can open it. */
export function LinkButton({ title, url, variant = 'secondary' }: Props): ReactElement {
  const { t } = useTranslation();
  const { openUrl } = useServices();
  const [hasFailed, setHasFailed] = useState(false);

  function openLink(): void {
    setHasFailed(false);
    openUrl(url).catch(() => setHasFailed(true));
  }

  return (
    <Stack gap="sm">
      <PillButton variant={variant} icon={ExternalLinkIcon} title={title} onPress={openLink} />
      {hasFailed && <Notice isAlert accent="red" message={t('common.linkFailed', { url })} />}
    </Stack>
  );
}
