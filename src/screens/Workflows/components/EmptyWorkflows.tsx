import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { CenteredMessage } from '../../../components/CenteredMessage';
import { IconTile } from '../../../components/IconTile';
import { STEP_ICONS } from '../../../components/workflows/stepIcons';
import type { Theme } from '../../../theme/theme';
import { useStyles } from '../../../theme/useStyles';

const PICTURED_STEP_TYPES = ['openUrl', 'extractText', 'summarize', 'addBookmark'] as const;

export function EmptyWorkflows() {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <View style={styles.container}>
      <Card isPadded style={styles.picture}>
        <View style={styles.steps}>
          {PICTURED_STEP_TYPES.map((type, index) => (
            <Fragment key={type}>
              {index > 0 && <View style={styles.connector} />}
              <IconTile icon={STEP_ICONS[type]} />
            </Fragment>
          ))}
        </View>
      </Card>
      <CenteredMessage title={t('workflows.empty.title')} message={t('workflows.empty.message')} />
    </View>
  );
}

function createStyles({ colors }: Theme) {
  return StyleSheet.create({
    container: { flexGrow: 1, justifyContent: 'center', gap: 26, paddingBottom: 40 },
    picture: { alignSelf: 'center' },
    steps: { flexDirection: 'row', alignItems: 'center' },
    connector: { width: 22, height: 2, backgroundColor: colors.accentBright },
  });
}
