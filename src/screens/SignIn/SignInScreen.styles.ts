import { StyleSheet } from 'react-native';

export const styles = StyleSheet.create({
  forgotPassword: { alignSelf: 'flex-end', marginTop: -8 },
});
