import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { ErrorText } from '../common/ErrorText';
import { Screen, ScreenBody } from '../common/Screen';

import { useAccountDeletion } from './useAccountDeletion';

/** The only screen while the account's status is 'deleting'. */
export function DeletionProgressScreen() {
  const { deleteAccount, isDeleting, errorMessage } = useAccountDeletion();
  return (
    <Screen>
      <ScreenBody
        footer={
          <>
            <ErrorText message={errorMessage} />
            <Button
              label={isDeleting ? 'Deleting…' : 'Finish deleting'}
              variant="danger"
              isBusy={isDeleting}
              onPress={deleteAccount}
            />
          </>
        }>
        <EmptyState
          icon="trash"
          pastel="peach"
          title={isDeleting ? 'Deleting your account' : 'Your account is partly deleted'}
          message={`Nobody can find or message you any more. ${isDeleting ? 'The rest takes a moment.' : 'Finish to erase the rest.'}`}
        />
      </ScreenBody>
    </Screen>
  );
}
