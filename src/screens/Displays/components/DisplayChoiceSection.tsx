import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ChoiceRow } from '../../../components/ChoiceRow';
import { Section } from '../../../components/Section';
import { useAppDispatch } from '../../../hooks/useStore';
import { isolateLeftToRight } from '../../../i18n/bidi';
import { chooseDisplay } from '../../../redux/quickAccess/quickAccessSlice';
import type { KnownDisplay } from '../useKnownDisplays';

export function DisplayChoiceSection({ displays }: { displays: readonly KnownDisplay[] }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const title = t('quickAccess.displays.openOn');
  const footnote = t(
    displays.length > 1 ? 'quickAccess.displays.openOnHint' : 'quickAccess.displays.singleDisplayHint',
  );
  return (
    <View role="radiogroup" aria-label={title}>
      <Section title={title} footnote={footnote}>
        {displays.map(({ id, name, size, isPreferred }) => (
          <ChoiceRow
            key={id}
            title={name}
            subtitle={
              size ? isolateLeftToRight(`${size.width} × ${size.height}`) : t('quickAccess.displays.disconnected')
            }
            isSelected={isPreferred}
            onPress={() => dispatch(chooseDisplay(id))}
          />
        ))}
      </Section>
    </View>
  );
}
