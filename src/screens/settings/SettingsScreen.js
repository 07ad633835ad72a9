/**
 * Settings: export, import, reset and erase.
 */

import { useState } from 'react';
import BackHeader from '../../components/frame/BackHeader';
import Screen from '../../components/frame/Screen';
import ScrollBody from '../../components/frame/ScrollBody';
import Dialog from '../../components/modals/Dialog';
import About from '../../components/settings/About';
import { eraseAll, replaceAll, resetLadder } from '../../components/settings/sweepingChanges';
import { useServices } from '../../context/ServicesContext';
import { useAttempt } from '../../context/StopwatchContext';
import ActionRow from '../../design-system/components/ActionRow';
import Card from '../../design-system/components/Card';
import Notice from '../../design-system/components/Notice';
import SectionTitle from '../../design-system/components/SectionTitle';
import Text from '../../design-system/components/Text';
import useExport from '../../hooks/useExport';
import useImportFile from '../../hooks/useImportFile';
import useLongTask from '../../hooks/useLongTask';
import useQuery from '../../hooks/useQuery';
import useSweepingChange from '../../hooks/useSweepingChange';
import { formatDateAndTime } from '../../utils/dates';

function SettingsScreen() {
  const { files } = useServices();
  const lastExportAt = useQuery(({ settings }) => settings.lastExportAt(), []);
  const atStake = {
    counts: useQuery(({ everything }) => everything.counts(), []),
    hasAttempt: useAttempt((attempt) => attempt.state !== 'idle'),
  };

  const [problem, setProblem] = useState(null);
  const { step, run } = useLongTask();
  const {
    proposal, propose, confirm, cancel,
  } = useSweepingChange(run);

  const handleExport = useExport({ run, onProblem: setProblem });
  const handleImport = useImportFile({
    run,
    onProblem: setProblem,
    onChecked: (backup) => propose(replaceAll(atStake, backup)),
  });

  return (
    <Screen header={<BackHeader title="Settings" />} busyStep={step}>
      {/* The key scrolls back to the top, where a new problem shows. */}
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
          Your data is on this phone only, and stays out of its cloud backup. An export is the way
          to keep it safe or move it.
        </Text>
        <SectionTitle title="Start over" />
        <Card divided>
          <ActionRow
            icon="refresh"
            label="Reset belt ladder"
            detail="Keeps locks, sessions and badges"
            onPress={() => propose(resetLadder(atStake))}
          />
          <ActionRow
            icon="trash-outline"
            tone="danger"
            label="Erase all data"
            detail="Cannot be undone"
            onPress={() => propose(eraseAll(atStake, files))}
          />
        </Card>
        <About />
      </ScrollBody>
      {proposal && !step && (
        <Dialog question={proposal.question} onConfirm={confirm} onCancel={cancel} />
      )}
    </Screen>
  );
}

export default SettingsScreen;
