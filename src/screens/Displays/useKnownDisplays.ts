import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { listKnownDisplayIds, MAIN_DISPLAY_ID, type Display } from '../../domain/quickAccess/launchPlan';
import type { WindowFrame } from '../../domain/quickAccess/windowFrame';
import { useServices } from '../../hooks/useServices';
import { useAppSelector } from '../../hooks/useStore';
import { selectDisplaySettings } from '../../redux/quickAccess/quickAccessSlice';

export interface KnownDisplay {
  readonly id: string;
  readonly name: string;
  readonly isPreferred: boolean;
  readonly frame: WindowFrame | undefined;
  /** `undefined` while the display is disconnected. */
  readonly size: Pick<Display, 'width' | 'height'> | undefined;
}

/** Returns the connected displays and those with a setting, or `undefined` until the system has listed them. */
export function useKnownDisplays(): KnownDisplay[] | undefined {
  const { t } = useTranslation();
  const { controls } = useServices().window;
  const settings = useAppSelector(selectDisplaySettings);
  const [connectedDisplays, setConnectedDisplays] = useState<readonly Display[]>();
  useEffect(() => controls?.watchDisplays(setConnectedDisplays), [controls]);
  if (connectedDisplays === undefined) {
    return undefined;
  }
  return listKnownDisplayIds(connectedDisplays, settings).map(id => ({
    id,
    name: id === MAIN_DISPLAY_ID ? t('quickAccess.displays.main') : id,
    isPreferred: id === settings.preferredDisplayId,
    frame: settings.frames[id],
    size: connectedDisplays.find(display => display.id === id),
  }));
}
