import { valibotResolver } from '@hookform/resolvers/valibot';
import { useForm } from 'react-hook-form';
import * as v from 'valibot';
import { requirementText } from '../rules/fields';
import useSingleFlight from './useSingleFlight';
import useWrite from './useWrite';

const resolver = valibotResolver(v.object({ text: requirementText }));

/**
 * The form for a checklist item's text. `submitThen(next)` validates it, stores it with
 * `save(requirements, text)`, and only if both succeed resets the form and calls `next`.
 */
export default function useRequirementForm(initialText, save) {
  const write = useWrite();
  const form = useForm({ defaultValues: { text: initialText }, resolver });

  const submitThen = useSingleFlight(async (next) => {
    let saved = null;
    await form.handleSubmit(async ({ text }) => {
      saved = await write(({ requirements }) => save(requirements, text));
    })();
    if (!saved) return;
    form.reset(undefined, { keepFieldsRef: true });
    next?.();
  });

  return { control: form.control, hasChanges: form.formState.isDirty, submitThen };
}
