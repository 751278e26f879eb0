import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { PRESET_EMULATIONS } from '../../domain/browser/emulation';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { formatEmulationSize, getEmulationName } from '../../i18n/emulationNames';
import { requestTabEmulation } from '../../redux/browser/browserThunks';
import { selectCustomEmulations } from '../../redux/emulations/emulationsSlice';
import { selectTabEmulation } from '../../redux/pages/pageSelectors';
import { Button } from '../Button';
import { ChoiceSheet } from '../ChoiceSheet';

const OFF_VALUE = 'off';

interface EmulationPickerSheetProps {
  tabId: string;
  onClose(): void;
}

export function EmulationPickerSheet({ tabId, onClose }: EmulationPickerSheetProps) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const dispatch = useAppDispatch();
  const customEmulations = useAppSelector(selectCustomEmulations);
  const tabEmulation = useAppSelector(state => selectTabEmulation(state, tabId));
  const deviceOptions = [...PRESET_EMULATIONS, ...customEmulations].map(emulation => ({
    value: emulation.id,
    label: getEmulationName(emulation),
    subtitle: formatEmulationSize(emulation),
  }));

  function openEditor() {
    onClose();
    navigate('EmulationEditor', { tabId });
  }

  return (
    <ChoiceSheet
      title={t('emulations.pickerTitle')}
      options={[
        { value: OFF_VALUE, label: t('emulations.off'), subtitle: t('emulations.offSubtitle') },
        ...deviceOptions,
      ]}
      value={tabEmulation?.id ?? OFF_VALUE}
      footer={<Button label={t('emulations.add')} icon={Plus} variant="tonal" onPress={openEditor} />}
      onChange={value => dispatch(requestTabEmulation(tabId, value === OFF_VALUE ? null : value))}
      onClose={onClose}
    />
  );
}
