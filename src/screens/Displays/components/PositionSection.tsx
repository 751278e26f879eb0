import Move from 'lucide-react-native/icons/move';
import Scan from 'lucide-react-native/icons/scan';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChoicePickerRow } from '../../../components/ChoicePickerRow';
import { ListRow } from '../../../components/ListRow';
import { Section } from '../../../components/Section';
import {
  findFramePreset,
  FRAME_PRESET_NAMES,
  FRAME_PRESETS,
  type FramePresetName,
} from '../../../domain/quickAccess/windowFrame';
import { useAppDispatch } from '../../../hooks/useStore';
import { clearFrame, saveFrame } from '../../../redux/quickAccess/quickAccessSlice';
import { saveCurrentFrame } from '../../../redux/quickAccess/windowThunks';
import { showToast } from '../../../redux/toast/toastSlice';
import type { KnownDisplay } from '../useKnownDisplays';
import { FrameDiagram } from './FrameDiagram';

type Position = FramePresetName | 'automatic' | 'custom';

export function PositionSection({ display }: { display: KnownDisplay }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { id: displayId, name, frame, size } = display;
  const position: Position = frame ? findFramePreset(frame) ?? 'custom' : 'automatic';
  // `custom` is offered only while it is the current position.
  const positions = new Set<Position>(['automatic', ...FRAME_PRESET_NAMES, position]);

  function changePosition(newPosition: Position) {
    if (newPosition === 'automatic') {
      dispatch(clearFrame(displayId));
    } else if (newPosition !== 'custom') {
      dispatch(saveFrame({ displayId, frame: FRAME_PRESETS[newPosition] }));
    }
  }

  async function saveCurrentPosition() {
    const isSaved = await dispatch(saveCurrentFrame(displayId));
    const message = isSaved
      ? t('quickAccess.displays.positionSaved')
      : t('quickAccess.displays.notOnDisplay', { name });
    dispatch(showToast({ message }));
  }

  return (
    <View role="group" aria-label={t('quickAccess.displays.positionOn', { name })}>
      <Section title={name}>
        {size && <FrameDiagram aspectRatio={size.width / size.height} frame={frame} />}
        <ChoicePickerRow
          icon={Move}
          title={t('quickAccess.displays.position')}
          options={[...positions].map(value => ({ value, label: t(`quickAccess.displays.positions.${value}`) }))}
          value={position}
          onChange={changePosition}
        />
        {size && <ListRow icon={Scan} title={t('quickAccess.displays.savePosition')} onPress={saveCurrentPosition} />}
      </Section>
    </View>
  );
}
