import Merge from 'lucide-react-native/icons/merge';
import Replace from 'lucide-react-native/icons/replace';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../../hooks/useStore';
import { isolateLeftToRight } from '../../i18n/bidi';
import { accountChoiceDeferred, selectAccount, selectIsAccountChoiceDeferred } from '../../redux/account/accountSlice';
import { selectIsAccountPromptOpen } from '../../redux/sync/syncSelectors';
import { resolveAccountChoice } from '../../redux/sync/syncThunks';
import { AppText } from '../AppText';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { Card } from '../Card';
import { ListRow } from '../ListRow';
import { ReplaceLibraryDialog } from './ReplaceLibraryDialog';

/** Asks, above any screen, what happens to a library that last synced with another account. */
export function OtherAccountPrompt() {
  const account = useAppSelector(selectAccount);
  const isPending = useAppSelector(selectIsAccountPromptOpen);
  const isDeferred = useAppSelector(selectIsAccountChoiceDeferred);
  return account && isPending && !isDeferred ? <AccountChoiceSheet email={account.email} /> : null;
}

function AccountChoiceSheet({ email }: { email: string }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [isConfirmingReplace, setIsConfirmingReplace] = useState(false);
  const deferChoice = () => dispatch(accountChoiceDeferred());
  return (
    <>
      <BottomSheet
        title={t('sync.accountChoice.title')}
        subtitle={isolateLeftToRight(email)}
        footer={<Button label={t('sync.accountChoice.defer')} variant="outline" onPress={deferChoice} />}
        onClose={deferChoice}
      >
        <AppText color="textMuted">{t('sync.accountChoice.message')}</AppText>
        <Card>
          <ListRow
            icon={Merge}
            title={t('sync.accountChoice.addTitle')}
            subtitle={t('sync.accountChoice.addMessage')}
            onPress={() => dispatch(resolveAccountChoice('add'))}
          />
          <ListRow
            icon={Replace}
            title={t('sync.accountChoice.replaceTitle')}
            subtitle={t('sync.accountChoice.replaceMessage')}
            isDestructive
            onPress={() => setIsConfirmingReplace(true)}
          />
        </Card>
      </BottomSheet>
      {isConfirmingReplace && <ReplaceLibraryDialog onCancel={() => setIsConfirmingReplace(false)} />}
    </>
  );
}
