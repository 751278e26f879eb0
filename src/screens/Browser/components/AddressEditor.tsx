import X from 'lucide-react-native/icons/x';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View, type TextInput } from 'react-native';
import { AppTextInput } from '../../../components/AppTextInput';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { resolveAddress } from '../../../domain/browser/address';
import { useOpenUrl } from '../../../hooks/useOpenUrl';
import { useAppDispatch, useAppSelector } from '../../../hooks/useStore';
import { selectActivePage } from '../../../redux/browser/browserSelectors';
import { addressTyped, endAddressEditing, selectTypedAddress } from '../../../redux/browser/browserSlice';
import { selectSettings } from '../../../redux/settings/settingsSlice';

/** The URL keyboard of iOS has no space bar, and Android has no web search keyboard. */
const KEYBOARD_TYPE = Platform.OS === 'ios' ? 'web-search' : 'url';

export function AddressEditor() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const openUrl = useOpenUrl();
  const inputRef = useRef<TextInput>(null);
  const { searchEngine } = useAppSelector(selectSettings);
  const pageUrl = useAppSelector(state => selectActivePage(state).url);
  const text = useAppSelector(selectTypedAddress) ?? pageUrl;
  const destination = resolveAddress(text, searchEngine);

  function clearText() {
    dispatch(addressTyped(''));
    inputRef.current?.focus();
  }

  return (
    <View style={styles.row}>
      <View style={styles.field}>
        <AppTextInput
          ref={inputRef}
          label={t('browser.address.label')}
          placeholder={t('browser.address.label')}
          value={text}
          isLeftToRight={/^\w/.test(text)}
          autoFocus
          selectTextOnFocus={text !== '' && text === pageUrl}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          keyboardType={KEYBOARD_TYPE}
          returnKeyType="go"
          submitBehavior="submit"
          trailing={
            text !== '' && <IconButton icon={X} label={t('general.clear')} variant="plain" onPress={clearText} />
          }
          onChangeText={nextText => dispatch(addressTyped(nextText))}
          onSubmitEditing={() => destination && openUrl(destination.url, 'currentTabIfReplaceable')}
        />
      </View>
      <Button label={t('general.cancel')} variant="text" onPress={() => dispatch(endAddressEditing())} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 2, paddingVertical: 4 },
  field: { flex: 1 },
});
