import ListChecks from 'lucide-react-native/icons/list-checks';
import ListX from 'lucide-react-native/icons/list-x';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import type { Selection } from '../useSelection';

/** In a narrower window, a text label leaves too little width for the count in the title. */
const MIN_WIDTH_FOR_LABEL = 380;

export function SelectAllButton({ selection }: { selection: Selection }) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const { icon, ...action } = selection.hasAllItems
    ? { icon: ListX, label: t('library.selection.deselectAll'), onPress: selection.startEmptySelection }
    : { icon: ListChecks, label: t('library.selection.selectAll'), onPress: selection.selectAll };
  return width / fontScale < MIN_WIDTH_FOR_LABEL ? (
    <IconButton {...action} icon={icon} color="accent" />
  ) : (
    <Button {...action} variant="text" />
  );
}
