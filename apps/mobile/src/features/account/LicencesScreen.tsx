import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { Header, Icon, List, ListRow, Screen, Section, showErrorToast } from '../../ui';
import { CONTENT_CREDITS, type Credit, MODEL_CREDITS, SOFTWARE_CREDITS } from './credits';

function CreditList({ credits }: { credits: Credit[] }): ReactNode {
  return (
    <List>
      {credits.map(({ name, licence, url }) => (
        <ListRow
          key={name}
          title={name}
          subtitle={licence}
          trailing={<Icon icon={ExternalLink} size={18} color="textMuted" />}
          onPress={() => Linking.openURL(url).catch(showErrorToast)}
        />
      ))}
    </List>
  );
}

export function LicencesScreen(): ReactNode {
  const { t } = useTranslation('account');

  return (
    <Screen header={<Header title={t('licences.title')} />}>
      <Section title={t('licences.models')}>
        <CreditList credits={MODEL_CREDITS} />
      </Section>
      <Section title={t('licences.content')} footnote={t('licences.note')}>
        <CreditList credits={CONTENT_CREDITS} />
      </Section>
      <Section title={t('licences.software')}>
        <CreditList credits={SOFTWARE_CREDITS} />
      </Section>
    </Screen>
  );
}
