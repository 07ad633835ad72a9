/**
 * Submission Builder: choose a belt, prove its checklist, copy the post.
 * The route names the belt and the step to start on.
 */

import { useState } from 'react';
import { useRoute } from '@react-navigation/native';
import BackHeader from '../../components/frame/BackHeader';
import Screen from '../../components/frame/Screen';
import ScrollBody from '../../components/frame/ScrollBody';
import LeaveDialog from '../../components/modals/LeaveDialog';
import BeltRow from '../../components/roadmap/BeltRow';
import ChecklistStep from '../../components/submission/ChecklistStep';
import PreviewStep from '../../components/submission/PreviewStep';
import StepIndicator, { STEPS } from '../../components/submission/StepIndicator';
import { useServices } from '../../context/ServicesContext';
import { useShieldAfter } from '../../context/TapShieldContext';
import { useShowToast } from '../../context/ToastContext';
import Button from '../../design-system/components/Button';
import Card from '../../design-system/components/Card';
import useDraftAutosave from '../../hooks/useDraftAutosave';
import useLeaveGuard from '../../hooks/useLeaveGuard';
import useQuery from '../../hooks/useQuery';
import { toMarkdown } from '../../rules/markdown';
import { composePost, postWarning } from '../../rules/post';

function SubmissionScreen() {
  const { params } = useRoute();
  const { clipboard } = useServices();
  const showToast = useShowToast();
  const [beltId, setBeltId] = useState(params.beltId);
  const [step, setStep] = useState(params.step);
  useShieldAfter(step);

  const { belts } = useQuery((repository) => repository.belts.ladder(), []);
  const items = useQuery(({ requirements }) => requirements.list(beltId), [beltId]);
  const intro = useQuery(({ drafts }) => drafts.introOf(beltId), [beltId]);
  const autosave = useDraftAutosave(beltId);
  const guard = useLeaveGuard(autosave.hasUnsaved, autosave.flush);

  const beltName = belts.find(({ id }) => id === beltId).name;
  const post = step === 'preview' && composePost({ beltName, requirements: items, intro });

  const moveBy = async (offset) => {
    if (await autosave.flush()) setStep(STEPS[STEPS.indexOf(step) + offset]);
  };

  const handleCopy = () => clipboard.copy(toMarkdown(post)).then(
    () => showToast('Post copied'),
    () => showToast("Couldn't copy — try again", 'error'),
  );

  return (
    <Screen
      header={<BackHeader title={`${beltName} submission`} />}
      actions={(
        <>
          {step !== 'belt' && (
            <Button grow variant="secondary" label="Back" onPress={() => moveBy(-1)} />
          )}
          {step === 'belt' && <Button grow label="Next" onPress={() => moveBy(1)} />}
          {step === 'checklist' && <Button grow label="Preview" onPress={() => moveBy(1)} />}
          {step === 'preview' && (
            <Button grow icon="copy-outline" label="Copy" onPress={handleCopy} />
          )}
        </>
      )}
    >
      <StepIndicator step={step} />
      <ScrollBody key={step}>
        {step === 'belt' && (
          <Card divided role="radiogroup" aria-label="Target belt">
            {belts.map((belt) => (
              <BeltRow key={belt.id} belt={belt} chosen={belt.id === beltId} onPress={setBeltId} />
            ))}
          </Card>
        )}
        {step === 'checklist' && (
          <ChecklistStep beltId={beltId} items={items} intro={intro} autosave={autosave} />
        )}
        {step === 'preview' && <PreviewStep post={post} warning={postWarning(items)} />}
      </ScrollBody>
      <LeaveDialog guard={guard} />
    </Screen>
  );
}

export default SubmissionScreen;
