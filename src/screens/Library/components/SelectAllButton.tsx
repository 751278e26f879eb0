import ListChecks from 'lucide-react-native/icons/list-checks';
import ListX from 'lucide-react-native/icons/list-x';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { useIsNarrowWindow } from '../../../hooks/useIsNarrowWindow';
import type { Selection } from '../useSelection';

/** An icon in a narrow window, where a text label would truncate the count in the title. */
export function SelectAllButton({ selection }: { selection: Selection }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowWindow();
  const { icon, ...action } = selection.hasAllItems
    ? { icon: ListX, label: t('library.selection.deselectAll'), onPress: selection.startEmptySelection }
    : { icon: ListChecks, label: t('library.selection.selectAll'), onPress: selection.selectAll };
  return isNarrow ? <IconButton {...action} icon={icon} color="accent" /> : <Button {...action} variant="text" />;
}
