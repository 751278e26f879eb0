import { useTranslation } from 'react-i18next';
import { version } from '../../../../package.json';
import { ListRow } from '../../../components/ListRow';
import { Logo } from '../../../components/Logo';
import { Section } from '../../../components/Section';
import { SIZE } from '../../../theme/tokens';

export function AboutSection() {
  const { t } = useTranslation();
  return (
    <Section title={t('settings.about')}>
      <ListRow
        leading={<Logo size={SIZE.tile} />}
        title={t('general.appName')}
        subtitle={t('settings.version', { version })}
      />
    </Section>
  );
}
