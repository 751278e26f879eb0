import Globe from 'lucide-react-native/icons/globe';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chip';
import { IconTile } from '../../../components/IconTile';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { SiteTile } from '../../../components/SiteTile';
import { includesSite, listSites, type ExtensionPackage } from '../../../domain/extensions/extension';
import { isolateLeftToRight } from '../../../i18n/bidi';

const PAGE_ROW_COUNT = 50;

interface SiteListProps {
  extension: ExtensionPackage;
  /** The sites that it lacks are marked as new and listed first. */
  installedExtension?: ExtensionPackage;
}

export function SiteList({ extension, installedExtension }: SiteListProps) {
  const { t } = useTranslation();
  const [rowCount, setRowCount] = useState(PAGE_ROW_COUNT);
  const sites = listSites(extension);
  const knownSites = installedExtension ? listSites(installedExtension) : 'allSites';
  const newChip = <Chip label={t('extensions.access.newSite')} tone="warning" />;

  if (sites === 'allSites') {
    return (
      <Section title={t('extensions.access.title')}>
        <ListRow
          leading={<IconTile icon={Globe} tone="warning" />}
          title={t('extensions.allSites')}
          badge={knownSites !== 'allSites' && newChip}
        />
      </Section>
    );
  }

  const rows = sites.map(site => ({ ...site, isNew: !includesSite(knownSites, site) }));
  const sortedRows = [...rows.filter(row => row.isNew), ...rows.filter(row => !row.isNew)];
  return (
    <Section title={t('extensions.access.title')}>
      {sortedRows.slice(0, rowCount).map(({ hostname, includesSubdomains, isNew }) => (
        <ListRow
          key={hostname}
          leading={<SiteTile host={hostname} />}
          title={isolateLeftToRight(hostname)}
          subtitle={includesSubdomains && t('extensions.access.subdomains')}
          badge={isNew && newChip}
        />
      ))}
      {rows.length > rowCount && (
        <Button
          label={t('extensions.access.showMore', { remainingCount: rows.length - rowCount })}
          variant="text"
          onPress={() => setRowCount(rowCount + PAGE_ROW_COUNT)}
        />
      )}
    </Section>
  );
}
