import ExternalLink from 'lucide-react-native/icons/external-link';
import { IconTile } from '../../../components/IconTile';
import { Logo } from '../../../components/Logo';
import type { RoutingRule } from '../../../domain/browser/routing';
import { SIZE } from '../../../theme/tokens';

export function TargetTile({ target }: Pick<RoutingRule, 'target'>) {
  return target === 'app' ? <Logo size={SIZE.tile} /> : <IconTile icon={ExternalLink} />;
}
