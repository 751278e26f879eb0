import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { selectIsUserAway } from '../../redux/agent/agentSelectors';
import { selectUnseenChangeCount, unseenChangesReported } from '../../redux/agent/agentSlice';
import { showToast } from '../../redux/toast/toastSlice';
import { useAppDispatch, useAppSelector } from '../useStore';

/** Tells a returning user how many changes agents have made meanwhile. */
export function useAgentChangesToast(): void {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const count = useAppSelector(state => (selectIsUserAway(state) ? 0 : selectUnseenChangeCount(state)));

  useEffect(() => {
    if (count > 0) {
      const action = { label: t('agent.changes.review'), onPress: () => navigation.navigate('AgentSettings') };
      dispatch(showToast({ message: t('agent.changes.unseen', { count }), action }));
      dispatch(unseenChangesReported());
    }
  }, [count, dispatch, navigation, t]);
}
