import SearchIcon from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ScrollBody } from '../../components/layout/ScrollBody';
import { PillLink } from '../../components/PillLink';
import { Row } from '../../components/Stack';
import { StateMessage } from '../../components/StateMessage';

type Props = { onSelectExample: (query: string) => void };

export function SearchIntro({ onSelectExample }: Props): ReactElement {
  const { t } = useTranslation();
  const examples = Object.values(t('reference.search.examples', { returnObjects: true }));
  return (
    <ScrollBody>
      <StateMessage
        icon={SearchIcon}
        accent="blue"
        title={t('reference.search.introTitle')}
        message={t('reference.search.introMessage')}
      >
        <Row wrap style={styles.examples}>
          {examples.map(text => (
            <PillLink key={text} text={text} accent="blue" onPress={() => onSelectExample(text)} />
          ))}
        </Row>
      </StateMessage>
    </ScrollBody>
  );
}

const styles = StyleSheet.create({ examples: { justifyContent: 'center' } });
