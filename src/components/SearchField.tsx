import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { AppTextInput, type AppTextInputProps } from './AppTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

export function SearchField(props: AppTextInputProps) {
  const { t } = useTranslation();
  return (
    <AppTextInput
      role="searchbox"
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      leading={<Icon icon={Search} color="textMuted" />}
      trailing={
        props.value !== '' && (
          <IconButton icon={X} label={t('general.clear')} variant="plain" onPress={() => props.onChangeText('')} />
        )
      }
      {...props}
    />
  );
}
