import { useSetFindMeMutation } from '../../store/profileSlice';
import { describeFailure } from '../../utils/failureMessages';
import { ListCard } from '../common/Card';
import { ErrorText } from '../common/ErrorText';
import { IconCircle } from '../common/IconCircle';
import { ListRow } from '../common/ListRow';
import { Toggle } from '../common/Toggle';

/** `isOn` comes from the server's snapshot and is never set optimistically. */
export function FindMeSetting({ isOn }) {
  const [setFindMe, { error, isLoading }] = useSetFindMeMutation();
  return (
    <>
      <ListCard>
        <ListRow
          label="Find me"
          detail={isOn ? 'People can find you in search.' : 'You’re hidden from search.'}
          leading={
            isOn ? (
              <IconCircle icon="eye-outline" pastel="green" />
            ) : (
              <IconCircle icon="eye-off-outline" pastel="peach" />
            )
          }
          trailing={<Toggle label="Find me" isOn={isOn} isBusy={isLoading} onChange={setFindMe} />}
        />
      </ListCard>
      <ErrorText message={describeFailure(error)} />
    </>
  );
}
