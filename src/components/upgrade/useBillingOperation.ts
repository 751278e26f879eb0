import { useNavigation } from '@react-navigation/native';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { selectAccount } from '../../redux/account/accountSlice';
import { selectBillingOperation, type BillingOperation } from '../../redux/upgrade/upgradeSlice';
import { runBillingOperation } from '../../redux/upgrade/upgradeThunks';

/** Returns the state and the handler of the control for `operation`. Signed out, it leads to the sign-in screen. */
export function useBillingOperation(operation: BillingOperation) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const account = useAppSelector(selectAccount);
  const runningOperation = useAppSelector(selectBillingOperation);
  const isBusy = runningOperation === operation;
  return {
    isBusy,
    isDisabled: account === undefined || (runningOperation !== null && !isBusy),
    onPress() {
      if (account) {
        dispatch(runBillingOperation(operation));
      } else {
        navigation.navigate('SignIn');
      }
    },
  };
}
