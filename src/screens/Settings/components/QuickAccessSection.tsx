import { useNavigation } from '@react-navigation/native';
import Keyboard from 'lucide-react-native/icons/keyboard';
import Monitor from 'lucide-react-native/icons/monitor';
import PictureInPicture from 'lucide-react-native/icons/picture-in-picture-2';
import { useTranslation } from 'react-i18next';
import { ChoicePickerRow } from '../../../components/ChoicePickerRow';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import { TOGGLE_URL } from '../../../domain/quickAccess/incomingLink';
import { resolveWindowLevel } from '../../../domain/quickAccess/launchPlan';
import { useServices } from '../../../hooks/useServices';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { isolateLeftToRight } from '../../../i18n/bidi';
import { changeSettings, selectSettings } from '../../../redux/settings/settingsSlice';
import { ToggleNotificationRow } from './ToggleNotificationRow';

export function QuickAccessSection() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { controls } = useServices().window;
  const settings = useAppSelector(selectSettings);
  const footnote = controls
    ? t('quickAccess.toggleHint', { toggleUrl: isolateLeftToRight(TOGGLE_URL) })
    : t('quickAccess.shortcutsAppHint');
  return (
    <Section title={t('quickAccess.title')} footnote={footnote}>
      <ToggleNotificationRow />
      {controls && controls.levels.length > 1 && (
        <ChoicePickerRow
          icon={PictureInPicture}
          title={t('quickAccess.window')}
          options={controls.levels.map(value => ({
            value,
            label: t(`quickAccess.windowLevels.${value}.label`),
            subtitle: t(`quickAccess.windowLevels.${value}.hint`),
          }))}
          value={resolveWindowLevel(settings.windowLevel, controls.levels)}
          onChange={windowLevel => dispatch(changeSettings({ windowLevel }))}
        />
      )}
      <ListRow
        icon={Keyboard}
        title={t('shortcuts.title')}
        hasChevron
        onPress={() => navigation.navigate('Shortcuts')}
      />
      {controls && (
        <ListRow
          icon={Monitor}
          title={t('quickAccess.displays.setting')}
          hasChevron
          onPress={() => navigation.navigate('Displays')}
        />
      )}
    </Section>
  );
}
