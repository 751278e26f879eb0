import { AccountScreen } from '../screens/Account/AccountScreen';
import { CreateAccountScreen } from '../screens/CreateAccount/CreateAccountScreen';
import { DeleteAccountScreen } from '../screens/DeleteAccount/DeleteAccountScreen';
import { ResetPasswordScreen } from '../screens/ResetPassword/ResetPasswordScreen';
import { SignInScreen } from '../screens/SignIn/SignInScreen';
import { Stack } from './Stack';

export const accountScreens = (
  <>
    <Stack.Screen name="Account" component={AccountScreen} />
    <Stack.Screen name="SignIn" component={SignInScreen} />
    <Stack.Screen name="CreateAccount" component={CreateAccountScreen} />
    <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
    <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </>
);
