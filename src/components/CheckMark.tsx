import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Icon } from './Icon';

export function CheckMark({ isChecked }: { isChecked: boolean }) {
  return <Icon icon={isChecked ? CircleCheck : Circle} size={22} color={isChecked ? 'accent' : 'control'} />;
}
