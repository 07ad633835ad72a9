/**
 * Settings: export, import, reset and erase.
 */

import { useState } from 'react';
import { useNavigation, useRoute } from '@react-navigation/native';
import BackHeader from '../../components/frame/BackHeader';
import Screen from '../../components/frame/Screen';
import ScrollBody from '../../components/frame/ScrollBody';
import Dialog from '../../components/modals/Dialog';
import About from '../../components/settings/About';
import { eraseAll, replaceAll, resetLadder } from '../../components/settings/sweepingChanges';
import { useServices } from '../../context/ServicesContext';
import { useAttempt } from '../../context/StopwatchContext';
import { useShowToast } from '../../context/ToastContext';
import ActionRow from '../../design-system/components/ActionRow';
import Card from '../../design-system/components/Card';
import Notice from '../../design-system/components/Notice';
import SectionTitle from '../../design-system/components/SectionTitle';
import Text from '../../design-system/components/Text';
import useExport from '../../hooks/useExport';
import useImportFile from '../../hooks/useImportFile';
import useLongTask from '../../hooks/useLongTask';
import useQuery from '../../hooks/useQuery';
import useWrite from '../../hooks/useWrite';
import { formatDateAndTime } from '../../utils/dates';

const WHY_EXPORT = "Your data is on this phone only, and stays out of the phone's cloud backup. An export is the way to keep it safe or move it.";

function SettingsScreen() {
  const navigation = useNavigation();
  const route = useRoute();
  const { files } = useServices();
  const write = useWrite();
  const showToast = useShowToast();
  const lastExportAt = useQuery(({ settings }) => settings.lastExportAt(), []);
  const atStake = {
    counts: useQuery(({ everything }) => everything.counts(), []),
    hasAttempt: useAttempt((attempt) => attempt.state !== 'idle'),
  };

  const [problem, setProblem] = useState(null);
  const [proposal, setProposal] = useState(null);
  const { step, run } = useLongTask();

  const handleExport = useExport({ run, onProblem: setProblem });
  const handleImport = useImportFile({
    run,
    onProblem: setProblem,
    onChecked: (backup) => setProposal(replaceAll(atStake, backup)),
  });

  const handleConfirm = () => run(proposal.step, async () => {
    const change = await write(proposal.apply);
    if (!change) return;
    setProposal(null);
    showToast(proposal.done);
    // New tabs, so that no filter or search outlives the data that it was for.
    if (change.replacedAll) navigation.reset({ index: 1, routes: [{ name: 'Tabs' }, route] });
  });

  return (
    <Screen header={<BackHeader title="Settings" />} busyStep={step}>
      <ScrollBody key={problem?.message}>
        {problem && (
          <Notice
            tone="danger"
            title={problem.title}
            message={problem.message}
            onDismiss={() => setProblem(null)}
          />
        )}
        <SectionTitle title="Your data" />
        <Card divided>
          <ActionRow
            icon="share-outline"
            label="Export all data"
            detail={
              lastExportAt ? `Last exported ${formatDateAndTime(lastExportAt)}` : 'Never exported'
            }
            onPress={handleExport}
          />
          <ActionRow
            icon="download-outline"
            label="Import from JSON"
            detail="Replaces everything on this phone"
            onPress={handleImport}
          />
        </Card>
        <Text variant="small" tone="muted">
          {WHY_EXPORT}
        </Text>
        <SectionTitle title="Start over" />
        <Card divided>
          <ActionRow
            icon="refresh"
            label="Reset belt ladder"
            detail="Keeps locks, sessions and badges"
            onPress={() => setProposal(resetLadder(atStake))}
          />
          <ActionRow
            icon="trash-outline"
            tone="danger"
            label="Erase all data"
            detail="Cannot be undone"
            onPress={() => setProposal(eraseAll(atStake, files))}
          />
        </Card>
        <About />
      </ScrollBody>
      {proposal && !step && (
        <Dialog
          question={proposal.question}
          onConfirm={handleConfirm}
          onCancel={() => setProposal(null)}
        />
      )}
    </Screen>
  );
}

export default SettingsScreen;
