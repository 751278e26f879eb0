import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getDirection, i18n } from '../../src/i18n/i18n';

export function PhoneFrame({ children }: PropsWithChildren) {
  const { language } = useTranslation(undefined, { i18n }).i18n;
  // react-native-web mirrors `start` and `end` by the `dir` prop, which React Native's types lack.
  const localeProps = { dir: getDirection(language), lang: language };
  return (
    <main className="phone">
      <View {...localeProps} style={StyleSheet.absoluteFill}>
        {children}
      </View>
    </main>
  );
}
