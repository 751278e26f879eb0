import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BRIEF_MODES, BRIEF_SCOPES } from '../../domain/ai/briefOptions';
import { MODEL_BACKENDS } from '../../domain/ai/modelInput';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectBriefOptions, setBriefOptions } from '../../redux/pageBrief/pageBriefSlice';
import { SegmentedControl } from '../SegmentedControl';

export function BriefOptionControls() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { cloud } = useServices();
  const options = useAppSelector(selectBriefOptions);
  return (
    <>
      <SegmentedControl
        label={t('pageBrief.modeLabel')}
        options={BRIEF_MODES.map(value => ({ value, label: t(`pageBrief.modes.${value}.name`) }))}
        value={options.mode}
        onChange={mode => dispatch(setBriefOptions({ mode }))}
      />
      <View style={styles.row}>
        <View style={styles.control}>
          <SegmentedControl
            label={t('pageBrief.scopeLabel')}
            options={BRIEF_SCOPES.map(value => ({ value, label: t(`pageBrief.scopes.${value}`) }))}
            value={options.scope}
            onChange={scope => dispatch(setBriefOptions({ scope }))}
          />
        </View>
        {cloud && (
          <View style={styles.control}>
            <SegmentedControl
              label={t('pageBrief.backendLabel')}
              options={MODEL_BACKENDS.map(value => ({ value, label: t(`ai.backends.${value}`) }))}
              value={options.backend}
              onChange={backend => dispatch(setBriefOptions({ backend }))}
            />
          </View>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  control: { flexGrow: 1 },
});
