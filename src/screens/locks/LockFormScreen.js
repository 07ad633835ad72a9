/**
 * Lock Form: adds a lock, or edits the one named by the route's `lockId`.
 */

import { valibotResolver } from '@hookform/resolvers/valibot';
import { useRoute } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import BackHeader from '../../components/frame/BackHeader';
import Screen from '../../components/frame/Screen';
import ScrollBody from '../../components/frame/ScrollBody';
import LockFields from '../../components/locks/LockFields';
import LeaveDialog from '../../components/modals/LeaveDialog';
import { useRaiseShield } from '../../context/TapShieldContext';
import { useShowToast } from '../../context/ToastContext';
import Button from '../../design-system/components/Button';
import useLeaveGuard from '../../hooks/useLeaveGuard';
import useQuery from '../../hooks/useQuery';
import useSingleFlight from '../../hooks/useSingleFlight';
import useWrite from '../../hooks/useWrite';
import { NEW_LOCK, lockForm, toFormValues } from '../../rules/lockForm';

function LockFormScreen() {
  const lockId = useRoute().params?.lockId;
  const lock = useQuery(({ locks }) => locks.get(lockId), [lockId]);
  const write = useWrite();
  const showToast = useShowToast();
  const raiseShield = useRaiseShield();
  const form = useForm({
    defaultValues: toFormValues(lock ?? NEW_LOCK),
    resolver: valibotResolver(lockForm),
  });
  const guard = useLeaveGuard(form.formState.isDirty);

  const saveThen = useSingleFlight((next) => form.handleSubmit(async (fields) => {
    const save = ({ locks }) => (lock ? locks.edit(lock.id, fields) : locks.add(fields));
    if (await write(save)) next(fields);
  })());

  const startAnother = ({ name }) => {
    raiseShield();
    showToast(`Added ${name}`);
    form.reset(toFormValues(NEW_LOCK), { keepFieldsRef: true });
    form.setFocus('name');
  };

  return (
    <Screen
      header={<BackHeader title={lock ? 'Edit lock' : 'New lock'} />}
      actions={(
        <>
          {!lock && (
            <Button
              grow
              variant="secondary"
              label="Save and add another"
              onPress={() => saveThen(startAnother)}
            />
          )}
          <Button grow label="Save" onPress={() => saveThen(guard.leave)} />
        </>
      )}
    >
      <ScrollBody>
        <LockFields control={form.control} onNext={form.setFocus} />
      </ScrollBody>
      <LeaveDialog guard={guard} />
    </Screen>
  );
}

export default LockFormScreen;
