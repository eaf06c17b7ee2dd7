import type { ReactElement } from 'react';

import type { AreaStyle } from '../../consts/areas';
import { type ButtonAction, PillButton } from '../PillButton';
import { StateMessage } from '../StateMessage';
import { ActionBar } from './ActionBar';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { ScrollBody } from './ScrollBody';

type Props = AreaStyle & {
  headerTitle: string;
  title: string;
  message: string;
  action: ButtonAction;
  onClose: () => void;
};

/** A whole screen for an empty, locked or error state, with its next step. */
export function MessageScreen({
  headerTitle,
  action,
  onClose,
  ...messageProps
}: Props): ReactElement {
  return (
    <Screen isColumn>
      <ScreenHeader title={headerTitle} accent={messageProps.accent} onClose={onClose} />
      <ScrollBody centered>
        <StateMessage {...messageProps} />
      </ScrollBody>
      <ActionBar>
        <PillButton {...action} />
      </ActionBar>
    </Screen>
  );
}
